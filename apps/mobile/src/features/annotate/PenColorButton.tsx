import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorPicker, Swatch } from '../../ui/ColorPicker';
import { Icon } from '../../ui/Icon';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PEN_COLORS } from './toolSettings';

interface PenColorButtonProps {
  value: string;
  onChange: (color: string) => void;
}

/** Opens the pen's colors in a sheet, for a bar that is too narrow for them. */
export function PenColorButton({ value, onChange }: PenColorButtonProps): ReactElement {
  const colors = useColors();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const colorName = PEN_COLORS.find((option) => option.value === value)?.label;

  async function chooseColor(): Promise<void> {
    const chosenColor = await showSheet<string>((close) => (
      <Sheet title="Pen color" onDismiss={() => close(null)}>
        <View style={styles.picker}>
          <ColorPicker label="Pen color" options={PEN_COLORS} value={value} onChange={close} />
        </View>
      </Sheet>
    ));
    if (chosenColor !== null) onChange(chosenColor);
  }

  return (
    <Touchable
      accessibilityLabel={`Pen color, ${colorName}`}
      onPress={() => runTask(chooseColor)}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Swatch color={value} />
      <Text variant="toolbar" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {colorName}
      </Text>
      <Icon name="chevron-down" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  picker: { alignItems: 'center' },
});
