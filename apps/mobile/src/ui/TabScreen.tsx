import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileTab } from './FileTab';
import { Header } from './Header';
import { ScreenFrame } from './ScreenFrame';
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
  const header = (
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
  );
  return (
    <ScreenFrame header={header} footer={footer} safeAreaEdges={['top', 'left', 'right']}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'flex-start' },
});
