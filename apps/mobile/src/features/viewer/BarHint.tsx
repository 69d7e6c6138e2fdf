import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';

export interface Hint {
  text: string;
  /** Replaces `text` at large font sizes. About 20 characters fill one line of a small phone. */
  shortText: string;
}

/** Tells, in an editor's bottom bar, what a touch on the page does. */
export function BarHint({ text, shortText }: Hint): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Text
      variant="caption"
      aria-live="polite"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.hint}
    >
      {isLargeText ? shortText : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 1,
    textAlign: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
});
