import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTabBarStore } from '@/stores/tabBar';

/** A component of its own, so that a navigation renders nothing else. */
export function TabBarObserver(): null {
  const isVisible = useNavigationState(({ routes }) => routes.at(-1)?.name === 'Tabs');
  useLayoutEffect(() => {
    useTabBarStore.setState({ isVisible });
    return () => useTabBarStore.setState({ isVisible: false });
  }, [isVisible]);
  return null;
}
