import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, spacing, textStyles, TOUCH_TARGET_SIZE, useColors } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shows this icon inside the field instead of the label above it. */
  icon?: IconName;
  error?: string;
  /** Shown below the field unless there is an `error`. */
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  return (
    <View style={styles.container}>
      {icon === undefined && <Text variant="bodyStrong">{label}</Text>}
      <View style={[styles.box, { borderColor, backgroundColor: colors.field }]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          {...props}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    minHeight: 2 * TOUCH_TARGET_SIZE,
    maxHeight: 4 * TOUCH_TARGET_SIZE,
    textAlignVertical: 'top',
  },
});
