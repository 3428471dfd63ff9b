import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Divider } from '../common/Divider';
import { Marker } from '../common/Marker';
import { HStack, VStack } from '../common/Stack';
import { Text } from '../common/Text';

type Urgency = 'warning' | 'danger';

export interface SectionHeaderProps {
  title: string;
  titleUrgency?: Urgency;
  /** A short note at the right edge, such as a count. */
  note?: string;
  noteUrgency?: Urgency;
}

function Caption({ text, urgency, isHeading }: { text: string; urgency?: Urgency; isHeading?: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <HStack gap="row" style={styles.caption}>
      {urgency && <Marker shape="diamond" color={theme[urgency]} />}
      <Text {...(isHeading && { role: 'heading', 'aria-level': 2 })} variant="caption" tone={urgency ?? 'textMuted'}>
        {text}
      </Text>
    </HStack>
  );
}

/** A top rule with a small caption. */
export function SectionHeader({ title, titleUrgency, note, noteUrgency }: SectionHeaderProps): ReactElement {
  return (
    <VStack style={styles.header}>
      <Divider />
      <HStack wraps style={styles.captions}>
        <Caption text={title} urgency={titleUrgency} isHeading />
        {note !== undefined && <Caption text={note} urgency={noteUrgency} />}
      </HStack>
    </VStack>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <VStack>
      <SectionHeader {...headerProps} />
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: ROW_GAP, paddingBottom: 2 },
  captions: { justifyContent: 'space-between', rowGap: 0, paddingHorizontal: 2 },
  caption: { flexShrink: 1 },
});
