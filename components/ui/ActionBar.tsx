import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Divider } from '../common/Divider';
import { ErrorText } from '../common/ErrorText';
import { HStack, VStack } from '../common/Stack';
import { BackButton } from './BackButton';

/** A screen's controls, at the bottom within thumb reach. */
export function ActionBar({ errorMessage, children }: { errorMessage?: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm" style={styles.bar}>
      <Divider />
      <ErrorText message={errorMessage} />
      <HStack>{children}</HStack>
    </VStack>
  );
}

/** The action bar of a screen whose only action is Back. */
export function BackBar(): ReactElement {
  return (
    <ActionBar>
      <BackButton />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: SPACING.sm } });
