import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MARKER_SIZE = 8;

export type MarkerShape = 'square' | 'diamond' | 'circle' | 'ring';

/** A small shape beside a label. The diamond means urgent. */
export function Marker({ shape, color }: { shape: MarkerShape; color: string }): ReactElement {
  return (
    <View
      style={[styles.square, styles[shape], shape === 'ring' ? { borderColor: color } : { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  square: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: 2 },
  diamond: { transform: [{ rotate: '45deg' }] },
  circle: { borderRadius: MARKER_SIZE / 2 },
  ring: { borderRadius: MARKER_SIZE / 2, borderWidth: 1.5 },
});
