import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FileTab } from './FileTab';
import { Header } from './Header';
import { useToastAnchor } from './overlays/useToastAnchor';
import { Text } from './Text';
import { MAX_TITLE_FONT_SCALE, spacing, useColors } from './theme';

const TITLE_TAB_HEIGHT = 52;

interface TabScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** A bar that replaces the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a top-level screen. The tab bar below it covers the bottom safe area. */
export function TabScreen({
  title,
  headerActions,
  footer,
  children,
}: TabScreenProps): ReactElement {
  const colors = useColors();
  const anchorToasts = useToastAnchor();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: colors.chrome }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header style={styles.header}>
          <FileTab color={colors.surface} height={TITLE_TAB_HEIGHT}>
            <Text
              role="heading"
              variant="display"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
          </FileTab>
          <View style={styles.actions}>{headerActions}</View>
        </Header>
        <View onLayout={anchorToasts} style={[styles.fill, { backgroundColor: colors.surface }]}>
          {children}
        </View>
        {footer}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'flex-start' },
});
