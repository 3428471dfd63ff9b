import { create } from 'zustand';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastRequest | undefined }>(() => ({ toast: undefined }));

/** Replaces the current toast. */
export function showToast(toast: ToastRequest): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}
