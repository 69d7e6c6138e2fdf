import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edges } from 'react-native-safe-area-context';

import { useToastAnchor } from './overlays/useToastAnchor';
import { useColors } from './theme';

interface ScreenFrameProps {
  header: ReactNode;
  footer?: ReactNode;
  /** Defaults to all four edges. */
  safeAreaEdges?: Edges;
  /** The height in dp, at the bottom of the content, that toasts do not cover. */
  toastClearance?: number;
  children: ReactNode;
}

/** Keeps a screen's header, content and footer inside the safe area and above the keyboard. */
export function ScreenFrame({
  header,
  footer,
  safeAreaEdges,
  toastClearance,
  children,
}: ScreenFrameProps): ReactElement {
  const colors = useColors();
  const anchorToasts = useToastAnchor(toastClearance);
  return (
    <SafeAreaView edges={safeAreaEdges} style={[styles.fill, { backgroundColor: colors.chrome }]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View onLayout={anchorToasts} style={[styles.fill, { backgroundColor: colors.surface }]}>
          {children}
        </View>
        {footer}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
