import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { TabParams } from './routes';

/** Hides the tab bar while the caller, which is part of a tab's screen, is mounted. */
export function useHideTabBar(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}
