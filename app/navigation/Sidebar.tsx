import { CommonActions, StackActions, useNavigation, type Route } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { PageBackground } from '@/components/ui/PageBackground';
import { SectionHeader } from '@/components/ui/Section';
import { BORDER_WIDTH, SIDEBAR_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { useMenuItems } from '../more/useMenuItems';
import { getSelectedLinkName } from './sidebarSelection';
import { useTabItems } from './useTabItems';

interface SidebarLinkProps {
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

function SidebarLink({ label, icon, badgeCount = 0, isSelected, onPress }: SidebarLinkProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const tone = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      label={badgeCount > 0 ? t('shell.tabWithBadge', { label, count: badgeCount }) : label}
      aria-current={isSelected && 'page'}
      onPress={onPress}
      style={[surface, styles.link, !isSelected && styles.inactiveLink]}
    >
      <Icon icon={icon} tone={tone} size={20} />
      <Text tone={tone} weight={isSelected ? 'medium' : 'regular'} style={styles.linkLabel}>
        {label}
      </Text>
      {badgeCount > 0 && <CountBadge count={badgeCount} />}
    </Touchable>
  );
}

export function Sidebar({ routes }: { routes: Route<string>[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const tabItems = useTabItems().filter(({ name }) => name !== 'More');
  const menuItems = useMenuItems().filter(({ sidebarLabel }) => sidebarLabel !== undefined);

  const tabsRoute = routes.find(({ name }) => name === 'Tabs');
  const selectedName = getSelectedLinkName(routes);

  const openTab = (screen: string): void => navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  const openMenuScreen = (name: string): void =>
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs', key: tabsRoute?.key }, { name }] }));

  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      style={[styles.sidebar, { width: SIDEBAR_WIDTH + insets.left }]}
    >
      <PageBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}>
        <ScrollView contentContainerStyle={styles.content}>
          <HStack style={styles.brand}>
            <Logo size={34} />
            <Text variant="title">{t('common.appName')}</Text>
          </HStack>
          {tabItems.map(({ name, icon, badgeCount }) => (
            <SidebarLink
              key={name}
              label={t(`shell.tabs.${name}`)}
              icon={icon}
              badgeCount={badgeCount}
              isSelected={name === selectedName}
              onPress={() => openTab(name)}
            />
          ))}
          <SectionHeader title={t('shell.tabs.More')} />
          {menuItems.map(({ screen, sidebarLabel = '', icon }) => (
            <SidebarLink
              key={screen}
              label={sidebarLabel}
              icon={icon}
              isSelected={screen === selectedName}
              onPress={() => openMenuScreen(screen)}
            />
          ))}
          <SidebarLink
            label={t('shell.settings')}
            icon={SlidersHorizontal}
            isSelected={selectedName === 'More'}
            onPress={() => openTab('More')}
          />
        </ScrollView>
      </PageBackground>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sidebar: { borderRightWidth: BORDER_WIDTH, borderColor: theme.divider },
  content: { gap: 2, padding: SPACING.md },
  brand: { padding: SPACING.sm, paddingBottom: SPACING.lg },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  inactiveLink: { backgroundColor: 'transparent', borderColor: 'transparent' },
  linkLabel: { flex: 1 },
}));
