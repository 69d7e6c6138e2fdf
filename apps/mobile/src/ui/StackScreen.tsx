import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Header } from './Header';
import { IconButton } from './IconButton';
import { useToastAnchor } from './overlays/useToastAnchor';
import { Text } from './Text';
import { MAX_TITLE_FONT_SCALE, spacing, TOUCH_TARGET_SIZE, useColors } from './theme';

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
  const colors = useColors();
  const navigation = useNavigation();
  const anchorToasts = useToastAnchor(hasPageIndicator ? TOUCH_TARGET_SIZE : 0);
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.chrome }]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header style={styles.header}>
          <IconButton
            icon="arrow-left"
            accessibilityLabel="Back"
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            // Keeps the suffix that tells a copy from its original, such as "(redacted)".
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Text>
          {headerActions}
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
  header: { alignItems: 'center', padding: spacing.xs },
});
