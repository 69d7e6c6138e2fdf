import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditableField } from '../../library/forms/editableFields';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { BarSections } from '../annotate/BarSections';
import { getFieldLabel } from './fieldText';
import { FieldTextInput } from './FieldTextInput';
import { OptionList } from './OptionList';
import { TextButton } from './TextButton';
import type { FieldEditor } from './useFieldEditor';
import type { FieldFocus } from './useFieldFocus';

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
  const value = editor.getValue(field);
  useBackButton(() => focusField(undefined));

  return (
    <BarSections>
      <View style={styles.header}>
        <View accessible style={styles.title}>
          <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {getFieldLabel(field)}
          </Text>
          <Text variant="toolbar" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`Field ${stopIndex + 1} of ${tabStops.length}${field.isRequired ? ', required' : ''}`}
          </Text>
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
        <TextButton label="Done" onPress={() => focusField(undefined)} />
      </View>
      <View style={styles.input}>
        {field.acceptsText && (
          <FieldTextInput
            field={field}
            text={String(value)}
            problem={editor.problem}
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
        {isClipped && (
          <ErrorText message="This doesn't all fit in the field. Part will be hidden." />
        )}
      </View>
    </BarSections>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.md },
  input: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
  },
});
