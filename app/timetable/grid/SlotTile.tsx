import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import type { Schemas } from '@/services/api/types';
import { GridText } from './GridText';

interface SlotTileProps {
  subject: Schemas['Subject'] | undefined;
  title: string;
  details?: string;
  isSelected?: boolean;
  isSmall: boolean;
}

/** A slot in the editor or the import preview. Parallel slots share the height of their cell. */
export const SlotTile = memo(function SlotTile({
  subject,
  title,
  details = '',
  isSelected,
  isSmall,
}: SlotTileProps): ReactElement {
  const { surface } = useSurfaceStyles();
  const { color, fillColor } = useSubjectStyle(subject);
  return (
    <View style={[surface, styles.tile, { borderColor: color, backgroundColor: isSelected ? color : fillColor }]}>
      <GridText
        variant={isSmall ? 'caption' : 'body'}
        weight="semibold"
        tone="onPrimary"
        color={isSelected ? undefined : color}
      >
        {title}
      </GridText>
      {details !== '' && <GridText tone={isSelected ? 'onPrimary' : 'textMuted'}>{details}</GridText>}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 1 },
});
