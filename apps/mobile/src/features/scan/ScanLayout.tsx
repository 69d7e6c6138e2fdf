import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StackScreen } from '../../ui/StackScreen';
import { useColors } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/useIsShortWindow';

const PANEL_WIDTH = 320;

interface ScanLayoutProps {
  title: string;
  controls: ReactElement;
  children: ReactNode;
}

/** Puts `controls` below the photo, or beside it in landscape, where they would take its height. */
export function ScanLayout({ title, controls, children }: ScanLayoutProps): ReactElement {
  const colors = useColors();
  const hasSidePanel = useIsShortWindow();
  return (
    <StackScreen title={title} footer={!hasSidePanel && controls}>
      <View style={styles.row}>
        <View style={styles.photo}>{children}</View>
        {hasSidePanel && (
          <ScrollView
            alwaysBounceVertical={false}
            style={[styles.panel, { backgroundColor: colors.chrome }]}
            contentContainerStyle={styles.panelContent}
          >
            {controls}
          </ScrollView>
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  photo: { flex: 1 },
  panel: { flexGrow: 0, width: PANEL_WIDTH },
  panelContent: { flexGrow: 1, justifyContent: 'flex-end' },
});
