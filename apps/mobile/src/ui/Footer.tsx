import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from './ButtonRow';
import { MAX_FORM_WIDTH, spacing } from './theme';

/** A StackScreen's main buttons, with the primary one last. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.footer}>
      <ButtonRow isInBar>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
