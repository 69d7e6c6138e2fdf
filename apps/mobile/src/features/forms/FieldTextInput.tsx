import type { FormField } from '@paperdesk/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getFieldLabel, suggestDate } from './fieldText';
import { fitFieldText } from './fitFieldText';

interface FieldTextInputProps {
  field: FormField;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/**
 * It stays mounted from one text field to the next, so the keyboard stays open. It has no native
 * `maxLength`, which would silently cut the end off a pasted account number.
 */
export function FieldTextInput({
  field,
  text,
  onChangeText,
  onSubmit,
}: FieldTextInputProps): ReactElement {
  const { platform } = useServices();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const { isMultiline, maxLength } = field;
  useEffect(() => {
    if (field.type !== 'text') return;
    // Deferred until the tap or submit event that led here has finished.
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, [field]);

  function renderTrailing(): ReactElement | null {
    const today = text === '' && suggestDate(field, new Date(), platform.getLocale().languageTag);
    if (today) return <TextButton label="Today" onPress={() => onChangeText(today)} />;
    if (maxLength === undefined || isLargeText) return null;
    return (
      <Text variant="caption" color="textMuted" style={styles.counter}>
        {`${[...fitFieldText(field, text).normalize()].length}/${maxLength}`}
      </Text>
    );
  }

  return (
    <TextField
      // iOS has different native views for the two.
      key={isMultiline ? 'multiline' : 'singleLine'}
      ref={inputRef}
      label={getFieldLabel(field)}
      icon="pencil-outline"
      value={text}
      trailing={renderTrailing()}
      multiline={isMultiline}
      numberOfLines={isMultiline ? 3 : 1}
      secureTextEntry={field.isPassword}
      // The numeric keypads lack a minus sign or the form's decimal separator.
      keyboardType={field.isNumeric ? 'numbers-and-punctuation' : 'default'}
      autoCapitalize={/e-?mail/i.test(getFieldLabel(field)) ? 'none' : 'sentences'}
      autoCorrect={isMultiline}
      disableFullscreenUI
      returnKeyType={isMultiline ? 'default' : 'next'}
      submitBehavior={isMultiline ? 'newline' : 'submit'}
      onSubmitEditing={onSubmit}
      onChangeText={onChangeText}
    />
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: spacing.md },
});
