import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import type { SentLetter } from '@/stores/letters';
import { createThemedStyles } from '@/stores/theme';

/** Decorative: the text beside it states the counts. */
export function ReceiptProgress({ letter, isThin }: { letter: SentLetter; isThin?: boolean }): ReactElement {
  const styles = useStyles();
  const percentage = 100 * (1 - letter.waitingCount / letter.recipients.length);
  return (
    <View aria-hidden style={[styles.track, isThin && styles.thinTrack]}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: theme.divider },
  thinTrack: { height: SPACING.xs, marginBottom: 2 },
  fill: { height: '100%', backgroundColor: theme.success },
}));
