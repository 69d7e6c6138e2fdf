import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ButtonRow } from './ButtonRow';
import { FileTab } from './FileTab';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, EDGE_WIDTH, MAX_FORM_WIDTH, spacing, useColors } from './theme';
import { useIsShortWindow } from './useIsShortWindow';

/** At the default font size. In a shorter window the illustration pushes the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 480;

/** At the default font size. */
const MAX_WIDTH = 400;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show, or that failed to load it. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const maxWidth = fontScale * (isShortWindow ? MAX_FORM_WIDTH : MAX_WIDTH);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { maxWidth }]}
    >
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <View style={styles.illustration}>
          <FileTab color={colors.chrome} height={spacing.lg} />
          <View
            style={[styles.file, { backgroundColor: colors.chrome, borderColor: colors.border }]}
          >
            <Icon name={icon} size={48} color="textMuted" />
          </View>
        </View>
      )}
      <Heading style={styles.text}>{title}</Heading>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>
        {isShortWindow ? <ButtonRow>{children}</ButtonRow> : children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { alignSelf: 'center', marginBottom: spacing.lg },
  file: {
    width: 144,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    borderTopLeftRadius: 0,
    borderBottomWidth: EDGE_WIDTH,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
