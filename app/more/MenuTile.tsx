import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { SPACING } from '@/constants/layout';
import type { MenuItem } from './menuItem';

export function MenuTile({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactElement {
  const { surface } = useSurfaceStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={`${item.title}, ${item.subtitle}`}
      onPress={onPress}
      style={[surface, styles.tile, hasLargeText && styles.fullWidthTile]}
    >
      <Icon icon={item.icon} size={26} />
      <VStack gap="none">
        <Text weight="medium">{item.title}</Text>
        <Text variant="secondary" tone="textMuted">
          {item.subtitle}
        </Text>
      </VStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', gap: SPACING.sm, padding: SPACING.md },
  fullWidthTile: { flexBasis: '100%' },
});
