import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/common/Spinner';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/stores/services';

// A normal round trip ends before the indicator appears.
const SHOW_DELAY_MS = 1000;

/** A small spinner at the top edge for a slow send. It takes no room in the layout. */
export function SendingIndicator(): ReactElement {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimer(() => setIsVisible(true), SHOW_DELAY_MS), [clock]);
  return <View style={styles.anchor}>{isVisible && <Spinner />}</View>;
}

const styles = StyleSheet.create({
  anchor: { height: 0, top: SPACING.xs, zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
});
