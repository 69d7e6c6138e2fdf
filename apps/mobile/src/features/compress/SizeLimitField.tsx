import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SizeUnit, type TargetSizeError } from '../../library/compression/targetSize';
import { ErrorText } from '../../ui/ErrorText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';

const UNIT_OPTIONS: { value: SizeUnit; label: string }[] = [
  { value: 'KB', label: 'KB' },
  { value: 'MB', label: 'MB' },
];

const TARGET_ERRORS: Record<TargetSizeError, string> = {
  invalid: 'Enter a number above 0, such as 2 or 1.5.',
  ambiguous: 'Enter the number without a thousands separator, such as 1500.',
};

interface SizeLimitFieldProps {
  text: string;
  unit: SizeUnit;
  error: TargetSizeError | null;
  onChangeText: (text: string) => void;
  onChangeUnit: (unit: SizeUnit) => void;
  onSubmit: () => void;
}

/** A number and its unit, side by side unless the text is large. */
export function SizeLimitField({
  text,
  unit,
  error,
  onChangeText,
  onChangeUnit,
  onSubmit,
}: SizeLimitFieldProps): ReactElement {
  const isRow = !useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={[styles.controls, isRow && styles.row]}>
        <View style={isRow && styles.column}>
          <TextField
            label="Size limit"
            placeholder="Optional"
            value={text}
            onChangeText={onChangeText}
            inputMode="decimal"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
        </View>
        <View style={isRow && styles.column}>
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={onChangeUnit}
          />
        </View>
      </View>
      {error !== null && <ErrorText message={TARGET_ERRORS[error]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  controls: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
