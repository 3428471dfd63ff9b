import type { ReactElement, ReactNode } from 'react';
import { Button } from '../common/Button';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'caption' | 'children'> {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  isDestructive?: boolean;
  /** A failure that belongs to no single field. */
  errorMessage?: string;
  /** Placed between Back and the submit button. */
  secondaryAction?: ReactNode;
}

/** A scrolling form whose submit button and focused field stay above the keyboard. */
export function FormScreen({
  title,
  caption,
  submitLabel,
  onSubmit,
  isSubmitting,
  isDestructive,
  errorMessage,
  secondaryAction,
  children,
}: FormScreenProps): ReactElement {
  const footer = (
    <ActionBar errorMessage={errorMessage}>
      <BackButton />
      {secondaryAction}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        onPress={onSubmit}
        isLoading={isSubmitting}
        fills
      />
    </ActionBar>
  );
  return (
    <Screen title={title} caption={caption} footer={footer} isNarrow isForm>
      {children}
    </Screen>
  );
}
