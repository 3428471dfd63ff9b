import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | undefined }>(() => ({ dialog: undefined }));

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useDialogStore.getState().dialog?.onAnswer(false);
  return new Promise((resolve) => {
    function handleAnswer(isConfirmed: boolean): void {
      useDialogStore.setState({ dialog: undefined });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...request, onAnswer: handleAnswer } });
  });
}
