import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { GoToPageSheet } from './GoToPageSheet';
import { useCurrentPageIndex, type PageViewController } from './usePageView';

export function PageIndicator({ controller }: { controller: PageViewController }): ReactElement {
  const colors = useColors();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const pageCount = controller.layout.frames.length;
  const label = `${useCurrentPageIndex(controller) + 1} of ${pageCount}`;

  async function goToPage(): Promise<void> {
    const pageIndex = await showSheet<number>((close) => (
      <GoToPageSheet pageCount={pageCount} onClose={close} />
    ));
    if (pageIndex !== null) controller.scrollToPage(pageIndex);
  }

  return (
    <Touchable
      accessibilityLabel={`Page ${label}`}
      accessibilityHint="Go to another page"
      onPress={() => runTask(goToPage)}
      style={styles.target}
    >
      <View style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.outline }]}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: spacing.md, bottom: spacing.xs, justifyContent: 'center' },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  text: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
