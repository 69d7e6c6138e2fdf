import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** A button without a background, for a bar that has no room for a `Button`. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
