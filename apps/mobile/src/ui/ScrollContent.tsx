import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_FORM_WIDTH, spacing } from './theme';

interface ScrollContentProps {
  /** Grids use the full width; forms are limited to a readable one. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isFullWidth, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isFullWidth && styles.form]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
