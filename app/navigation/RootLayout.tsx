import type { Route } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionEffects } from '../shell/SessionEffects';
import { useIsSignedIn } from './conditions';
import { Sidebar } from './Sidebar';
import { useHasSidebar } from './useHasSidebar';

/** Holds the sidebar outside the stack, so that it stays beside every screen. */
export function RootLayout({ routes, children }: { routes: Route<string>[]; children: ReactNode }): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasSidebar = useHasSidebar();
  return (
    <View style={styles.layout}>
      {hasSidebar && <Sidebar routes={routes} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
      {isSignedIn && <SessionEffects />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
