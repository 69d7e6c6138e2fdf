import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { STROKE_WIDTHS } from './toolSettings';

function WidthSample({
  strokeWidth,
  style,
  ...props
}: TouchableProps & { strokeWidth: number }): ReactElement {
  const colors = useColors();
  const stateStyle = props['aria-checked']
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent, borderWidth: 3 }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable style={[styles.sample, stateStyle, style]} {...props}>
      <View style={[styles.line, { height: strokeWidth, backgroundColor: colors.text }]} />
      <Text variant="toolbar" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {strokeWidth} pt
      </Text>
    </Touchable>
  );
}

interface StrokeWidthButtonProps {
  value: number;
  onChange: (strokeWidth: number) => void;
}

export function StrokeWidthButton({ value, onChange }: StrokeWidthButtonProps): ReactElement {
  const { showSheet } = useOverlays();
  const runTask = useTask();

  async function chooseWidth(): Promise<void> {
    const chosenWidth = await showSheet<number>((close) => (
      <Sheet title="Pen width" onDismiss={() => close(null)}>
        <View role="radiogroup" style={styles.grid}>
          {STROKE_WIDTHS.map((strokeWidth) => (
            <WidthSample
              key={strokeWidth}
              strokeWidth={strokeWidth}
              role="radio"
              aria-checked={strokeWidth === value}
              accessibilityLabel={`${strokeWidth} pt`}
              onPress={() => close(strokeWidth)}
              style={styles.cell}
            />
          ))}
        </View>
      </Sheet>
    ));
    if (chosenWidth !== null) onChange(chosenWidth);
  }

  return (
    <WidthSample
      strokeWidth={value}
      accessibilityLabel={`Pen width, ${value} pt`}
      onPress={() => runTask(chooseWidth)}
    />
  );
}

const styles = StyleSheet.create({
  sample: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  line: { width: spacing.xxl, borderRadius: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '21%', minHeight: 64 },
});
