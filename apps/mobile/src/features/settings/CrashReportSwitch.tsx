import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { pageColors, useColors } from '../../ui/theme';
import { useSetting } from './useSetting';

export function CrashReportSwitch(): ReactElement {
  const colors = useColors();
  const [isEnabled, saveIsEnabled] = useSetting('crashReports');
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      label="Send crash reports"
      description="They help fix errors, and never include file names or contents."
      onPress={() => saveIsEnabled(!isEnabled)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isEnabled}
            trackColor={{ false: colors.outline, true: colors.accent }}
            ios_backgroundColor={colors.outline}
            thumbColor={pageColors.paper}
          />
        </View>
      }
    />
  );
}
