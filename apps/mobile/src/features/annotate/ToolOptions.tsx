import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorPicker } from '../../ui/ColorPicker';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { BarHint } from '../viewer/BarHint';
import { StrokeWidthButton } from './StrokeWidthButton';
import { HIGHLIGHT_COLORS, PEN_COLORS, type ToolSettings } from './toolSettings';

const TOOL_HINTS = {
  highlighter: { text: 'Drag to highlight.\nScroll with two fingers.', shortText: 'Drag on text' },
  text: {
    text: 'Tap the page to add text.\nTap text to edit it, or drag to move it.',
    shortText: 'Tap to add text',
  },
  note: {
    text: 'Tap the page to pin a note.\nTap a pin to edit it, or drag to move it.',
    shortText: 'Tap to pin a note',
  },
  eraser: { text: 'Tap an annotation to remove it.', shortText: 'Tap a mark to erase' },
};

interface ToolOptionsProps {
  settings: ToolSettings;
  onChange: (changes: Partial<ToolSettings>) => void;
}

/** Has one height for every tool, so that the page does not move when the tool changes. */
export function ToolOptions({ settings, onChange }: ToolOptionsProps): ReactElement {
  const { toolName } = settings;
  if (toolName === 'pen') {
    return (
      <View style={styles.row}>
        <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.swatches}>
          <ColorPicker
            label="Pen color"
            options={PEN_COLORS}
            value={settings.penColor}
            onChange={(penColor) => onChange({ penColor })}
          />
        </ScrollView>
        <StrokeWidthButton
          value={settings.strokeWidth}
          onChange={(strokeWidth) => onChange({ strokeWidth })}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {toolName === 'highlighter' && (
        <ColorPicker
          label="Highlighter color"
          options={HIGHLIGHT_COLORS}
          value={settings.highlightColor}
          onChange={(highlightColor) => onChange({ highlightColor })}
        />
      )}
      <BarHint {...TOOL_HINTS[toolName]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  swatches: { flexGrow: 0 },
});
