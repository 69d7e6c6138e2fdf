import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from './Header';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';
import { MAX_TITLE_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from './theme';

interface StackScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** A Footer or Toolbar. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Keeps toasts above the page indicator at the bottom of the content. */
  hasPageIndicator?: boolean;
  children: ReactNode;
}

/** The frame of a pushed screen: safe areas, header with Back, content and footer. */
export function StackScreen({
  title,
  headerActions,
  footer,
  hasPageIndicator,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <Header style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        // Keeps the suffix that tells a copy from its original, such as "(redacted)".
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {headerActions}
    </Header>
  );
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      toastClearance={hasPageIndicator ? TOUCH_TARGET_SIZE : 0}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  header: { alignItems: 'center', padding: spacing.xs },
});
