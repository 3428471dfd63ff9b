import { createStaticNavigation, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/EmptyState';
import { PageBackground } from '@/components/ui/PageBackground';
import { useServices } from '@/stores/services';
import { useTheme } from '@/stores/theme';
import { RootStack } from './RootStack';
import { useIsActiveClassSettled } from './useIsActiveClassSettled';

const StaticNavigation = createStaticNavigation(RootStack);

const DOCUMENT_TITLE = { formatter: () => 'Ranzen' };

export function Navigation(): ReactElement {
  const { appUrl, deepLinkPrefix } = useServices();
  const theme = useTheme();
  const linking = useMemo(
    () => ({ enabled: true, prefixes: [appUrl, deepLinkPrefix], config: { initialRouteName: 'Tabs' } }),
    [appUrl, deepLinkPrefix],
  );
  const navigationTheme = useMemo(
    (): NavigationTheme => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.backgroundGradient[0] },
    }),
    [theme],
  );

  if (!useIsActiveClassSettled()) {
    return (
      <PageBackground>
        <LoadingState />
      </PageBackground>
    );
  }
  return <StaticNavigation linking={linking} theme={navigationTheme} documentTitle={DOCUMENT_TITLE} />;
}
