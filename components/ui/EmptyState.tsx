import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { VStack } from '../common/Stack';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { Illustration } from './Illustration';

const MESSAGE_MAX_WIDTH = 340;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: LucideIcon;
  showsSubjects?: boolean;
  title: string;
  message: string;
  action?: LabeledAction;
  role?: 'alert';
  children?: ReactNode;
}

/** Fills a screen that has nothing to show: says what belongs there and offers the action. */
export function EmptyState({
  icon,
  showsSubjects,
  title,
  message,
  action,
  role,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <VStack role={role} gap="md" isCentered style={styles.container}>
      <Illustration icon={icon} showsSubjects={showsSubjects} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="outline" />}
      {children}
    </VStack>
  );
}

export function NoSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      showsSubjects={false}
      title={t('common.noResults')}
      message={t('common.noResultsMessage', { query })}
    />
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      role="alert"
      icon={CloudOff}
      showsSubjects={false}
      title={t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState(): ReactElement {
  return (
    <VStack isCentered style={styles.container}>
      <Spinner size="large" />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  message: { width: '100%', maxWidth: MESSAGE_MAX_WIDTH },
});
