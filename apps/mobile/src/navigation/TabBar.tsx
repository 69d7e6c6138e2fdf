import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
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

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedName = state.routeNames[state.index];
  return (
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
            isSelected={name === selectedName}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Toolbar>
    </SafeAreaView>
  );
}
