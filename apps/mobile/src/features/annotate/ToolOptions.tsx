import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorPicker } from '../../ui/ColorPicker';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { BarHint } from '../viewer/BarHint';
import { PenColorButton } from './PenColorButton';
import { StrokeWidthButton } from './StrokeWidthButton';
import { HIGHLIGHT_COLORS, PEN_COLORS, type ToolSettings } from './toolSettings';

/** The colors, the width button, the gap between them and the padding. */
const MIN_PEN_ROW_WIDTH = (PEN_COLORS.length + 1) * TOUCH_TARGET_SIZE + 3 * spacing.xs;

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
  const { toolName, penColor } = settings;
  const [rowWidth, setRowWidth] = useState(Infinity);
  const setPenColor = (color: string): void => onChange({ penColor: color });
  const penOptions = (
    <>
      {rowWidth >= MIN_PEN_ROW_WIDTH ? (
        <ColorPicker
          label="Pen color"
          options={PEN_COLORS}
          value={penColor}
          onChange={setPenColor}
        />
      ) : (
        <PenColorButton value={penColor} onChange={setPenColor} />
      )}
      <StrokeWidthButton
        value={settings.strokeWidth}
        onChange={(strokeWidth) => onChange({ strokeWidth })}
      />
    </>
  );
  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      {toolName === 'highlighter' && (
        <ColorPicker
          label="Highlighter color"
          options={HIGHLIGHT_COLORS}
          value={settings.highlightColor}
          onChange={(highlightColor) => onChange({ highlightColor })}
        />
      )}
      {toolName === 'pen' ? penOptions : <BarHint {...TOOL_HINTS[toolName]} />}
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
});
