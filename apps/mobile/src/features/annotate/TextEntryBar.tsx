import { MAX_ANNOTATION_TEXT_LENGTH, type AnnotationContent } from '@paperdesk/contracts';
import { DEFAULT_FONT_SIZE } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import type { TextProblem } from '../../library/annotations/fitText';
import { BarSections } from '../../ui/BarSections';
import { ColorPicker } from '../../ui/ColorPicker';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import {
  CORNER_RADIUS,
  MAX_BAR_FONT_SCALE,
  spacing,
  textStyles,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../../ui/theme';
import { describeLengthLimit, formatCharacterList } from '../forms/fieldText';
import { BarError } from '../viewer/BarError';
import { FONT_SIZES, PEN_COLORS } from './toolSettings';
import type { EntryChanges, TextEntry } from './useTextEntry';

function describeProblem(problem: TextProblem): string {
  switch (problem.code) {
    case 'unsupported_characters':
      return `${formatCharacterList(problem.characters)} can't be used in a text box. Remove it, or use a note.`;
    case 'too_long':
      return describeLengthLimit(MAX_ANNOTATION_TEXT_LENGTH);
    case 'exceeds_page':
      return "The text doesn't fit on the page. Shorten it or make it smaller.";
  }
}

interface TextStyleOptionsProps {
  annotation: AnnotationContent;
  onChange: (changes: EntryChanges) => void;
}

function TextStyleOptions({ annotation, onChange }: TextStyleOptionsProps): ReactElement {
  const { color, fontSize = DEFAULT_FONT_SIZE } = annotation;
  const smallerSize = FONT_SIZES.filter((size) => size < fontSize).at(-1);
  const largerSize = FONT_SIZES.find((size) => size > fontSize);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.options}
    >
      <IconButton
        icon="format-font-size-decrease"
        accessibilityLabel="Smaller text"
        disabled={smallerSize === undefined}
        onPress={() => onChange({ fontSize: smallerSize })}
      />
      <Text variant="bodyStrong" aria-live="polite" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {fontSize} pt
      </Text>
      <IconButton
        icon="format-font-size-increase"
        accessibilityLabel="Larger text"
        disabled={largerSize === undefined}
        onPress={() => onChange({ fontSize: largerSize })}
      />
      <ColorPicker
        label="Text color"
        options={PEN_COLORS}
        value={color}
        onChange={(value) => onChange({ color: value })}
      />
    </ScrollView>
  );
}

interface TextEntryBarProps {
  annotation: AnnotationContent;
  entry: TextEntry;
}

/** The input for a text box or note. As a screen's footer it stays above the keyboard. */
export function TextEntryBar({ annotation, entry }: TextEntryBarProps): ReactElement {
  const colors = useColors();
  const { problem, updateEntry } = entry;
  const noun = annotation.type === 'note' ? 'note' : 'text';
  // A problem that no style solves takes their row, so that the input stays above the keyboard.
  const hasStyleOptions = noun === 'text' && (problem === null || problem.code === 'exceeds_page');
  return (
    <View>
      {problem && <BarError message={describeProblem(problem)} />}
      <BarSections>
        {hasStyleOptions && <TextStyleOptions annotation={annotation} onChange={updateEntry} />}
        <View style={styles.inputRow}>
          <IconButton
            icon="trash-can-outline"
            color="danger"
            accessibilityLabel={`Delete ${noun}`}
            onPress={entry.deleteEntry}
          />
          <TextInput
            autoFocus
            multiline
            disableFullscreenUI
            accessibilityLabel={`Your ${noun}`}
            placeholder={`Type your ${noun}`}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            value={annotation.text ?? ''}
            onChangeText={(text) => updateEntry({ text })}
            style={[
              styles.input,
              {
                color: colors.text,
                backgroundColor: colors.field,
                borderColor: problem ? colors.danger : colors.accent,
              },
            ]}
          />
          <IconButton
            icon="check"
            color="onAccent"
            accessibilityLabel={`Finish ${noun}`}
            disabled={problem !== null}
            onPress={entry.commitEntry}
            style={[styles.finishButton, { backgroundColor: colors.accent }]}
          />
        </View>
      </BarSections>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'center', padding: spacing.xs },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 2 * TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS,
    fontSize: textStyles.body.fontSize,
  },
  finishButton: { marginHorizontal: spacing.sm, borderRadius: CORNER_RADIUS },
});
