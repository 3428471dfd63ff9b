import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsWideLayout } from '@/components/common/useLayout';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { useTabItems, type TabItem } from './useTabItems';

interface TabButtonProps extends TabItem {
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  name,
  icon,
  badgeCount = 0,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`shell.tabs.${name}`);
  const tone = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? t('shell.tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon icon={icon} tone={tone} />
      {/* Six labels must fit 320 points, so they do not scale, like those of the platforms' own tab bars. */}
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.underline, !isSelected && styles.inactiveUnderline]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useTabItems();
  if (useIsWideLayout()) {
    return null;
  }
  return (
    <View
      role="tablist"
      aria-label={t('shell.navigation')}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {items.map((item) => (
        <TabButton
          key={item.name}
          {...item}
          isSelected={state.routes[state.index]?.name === item.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH, borderColor: theme.divider },
  // Equal shares of the spare width, not equal widths, keep long labels apart at 320 points.
  tab: { flexGrow: 1, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  label: { fontSize: 11 },
  underline: {
    width: 42,
    height: 3,
    marginTop: 2,
    borderRadius: RADIUS.control,
    backgroundColor: theme.primary,
  },
  inactiveUnderline: { opacity: 0.13 },
  badge: { position: 'absolute', top: 2, left: '56%' },
}));
