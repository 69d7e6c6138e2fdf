import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditableField } from '../../library/forms/editableFields';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { BarError } from '../viewer/BarError';
import { BarHint } from '../viewer/BarHint';
import { getFieldLabel } from './fieldText';
import { FieldTextInput } from './FieldTextInput';
import { OptionList } from './OptionList';
import type { FieldEditor } from './useFieldEditor';
import type { FieldFocus } from './useFieldFocus';

const CLIPPED_MESSAGE = "This doesn't all fit in the field. Part will be hidden.";

interface FieldBarProps {
  entry: EditableField;
  editor: FieldEditor;
  focus: FieldFocus;
  isClipped: boolean;
  onSign: () => void;
}

/** Edits the focused field. As a screen's footer it stays above the keyboard. */
export function FieldBar({ entry, editor, focus, isClipped, onSign }: FieldBarProps): ReactElement {
  const { field } = entry;
  const { tabStops, stopIndex, focusField } = focus;
  const [previousField, nextField] = [tabStops[stopIndex - 1], tabStops[stopIndex + 1]];
  const isLargeText = useIsLargeText();
  const value = editor.getValue(field);
  const problem = editor.problem ?? (isClipped ? CLIPPED_MESSAGE : undefined);
  const { hint } = editor;
  const closeBar = (): void => focusField(undefined);
  useBackButton(closeBar);

  return (
    <>
      {problem !== undefined && <BarError message={problem} />}
      {problem === undefined && hint !== undefined && <BarHint text={hint} shortText={hint} />}
      <BarSections>
        <View style={styles.header}>
          <View accessible style={styles.title}>
            <Text
              variant="caption"
              numberOfLines={isLargeText ? 2 : 3}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {getFieldLabel(field)}
            </Text>
            {!isLargeText && (
              <Text variant="toolbar" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {`Field ${stopIndex + 1} of ${tabStops.length}${field.isRequired ? ', required' : ''}`}
              </Text>
            )}
          </View>
          {isLargeText ? (
            <IconButton icon="check" color="accent" accessibilityLabel="Done" onPress={closeBar} />
          ) : (
            <TextButton label="Done" onPress={closeBar} />
          )}
        </View>
        <View style={styles.controls}>
          <View style={styles.input}>
            {field.acceptsText && (
              <FieldTextInput
                field={field}
                text={String(value)}
                onChangeText={(text) => editor.typeText(entry, text)}
                onSubmit={() => focusField(nextField)}
              />
            )}
            {field.options.length > 0 && (
              <OptionList
                key={field.name}
                field={field}
                value={value}
                onChange={(newValue) => editor.setValue(field, newValue)}
              />
            )}
            {field.type === 'signature' && (
              <Button label="Sign here" icon="signature-freehand" onPress={onSign} />
            )}
          </View>
          <IconButton
            icon="chevron-up"
            accessibilityLabel="Previous field"
            disabled={previousField === undefined}
            onPress={() => focusField(previousField)}
          />
          <IconButton
            icon="chevron-down"
            accessibilityLabel="Next field"
            disabled={nextField === undefined}
            onPress={() => focusField(nextField)}
          />
        </View>
      </BarSections>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.md },
  // The arrows stay under the thumb while the height of the input changes from field to field.
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  input: { flex: 1, gap: spacing.xs, marginRight: spacing.xs },
});
