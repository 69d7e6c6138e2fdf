import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { IconName } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { Toolbar, ToolbarButton } from '../ui/Toolbar';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Files', icon: 'folder-outline' },
  { name: 'Create', icon: 'plus-box-outline' },
  { name: 'Tools', icon: 'toolbox-outline' },
];

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRoute = state.routes[state.index];
  const tabBarStyle = selectedRoute && descriptors[selectedRoute.key]?.options.tabBarStyle;
  return (
    <Animated.View style={tabBarStyle}>
      <SafeAreaView
        role="tablist"
        edges={['bottom', 'left', 'right']}
        style={{ backgroundColor: colors.chrome }}
      >
        <Toolbar>
          {TABS.map(({ name, icon }) => (
            <ToolbarButton
              key={name}
              role="tab"
              label={name}
              icon={icon}
              isSelected={name === selectedRoute?.name}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Toolbar>
      </SafeAreaView>
    </Animated.View>
  );
}
