import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pageColors, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

const SWATCH_SIZE = 34;

export function Swatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

interface ColorPickerProps {
  label: string;
  options: readonly { label: string; value: string }[];
  value: string;
  onChange: (color: string) => void;
}

/** A row of ink colors. A ring marks the selected one. */
export function ColorPicker({ label, options, value, onChange }: ColorPickerProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.row}>
      {options.map(({ label: colorName, value: color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          accessibilityLabel={colorName}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && { borderColor: colors.accent }]}
        >
          <Swatch color={color} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 2,
    borderColor: pageColors.paper,
  },
});
