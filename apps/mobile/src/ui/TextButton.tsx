import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MAX_BAR_FONT_SCALE, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Partial<Pick<TouchableProps, 'disabled' | 'accessibilityLabel'>> {
  label: string;
  onPress: () => void;
}

/** A button without a background, for a bar that has no room for a `Button`. */
export function TextButton({ label, onPress, ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
      {...props}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
});
