import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, pageColors, spacing, useColors } from '../../ui/theme';
import { useProgressDelay } from '../../ui/useProgressDelay';
import { PageAnchor } from './PageAnchor';
import { getPageFrame } from './pageLayout';
import type { MountedPage } from './pageScheduler';
import { getViewport } from './sharedViewport';
import type { PageViewController } from './usePageView';
import { getVisibleRect } from './viewport';

interface PageStatusProps {
  controller: PageViewController;
  page: MountedPage;
}

/** The progress or error state of a page that has no image. */
export function PageStatus({ controller, page }: PageStatusProps): ReactElement | null {
  const colors = useColors();
  const isSlow = useProgressDelay();
  const { pageIndex, hasFailed } = page;
  const { sharedViewport } = controller;
  const frame = getPageFrame(controller.layout, pageIndex);
  // In landscape or at a high zoom, the center of the page is usually outside the view.
  const visiblePart = useDerivedValue(() => ({
    pageIndex,
    rect: getVisibleRect(frame, getViewport(sharedViewport)),
  }));
  if (!hasFailed && !isSlow) return null;

  return (
    <PageAnchor controller={controller} target={visiblePart}>
      <View style={styles.page}>
        {hasFailed ? (
          <View style={[styles.card, { backgroundColor: colors.surface }]}>
            <Text style={styles.message}>{`Page ${pageIndex + 1} couldn't be shown`}</Text>
            <Button
              label="Try again"
              variant="secondary"
              icon="refresh"
              onPress={() => controller.scheduler.retryPage(pageIndex)}
            />
          </View>
        ) : (
          <ActivityIndicator color={pageColors.textMuted} />
        )}
      </View>
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  card: { gap: spacing.md, margin: spacing.lg, padding: spacing.lg, borderRadius: CORNER_RADIUS },
  message: { textAlign: 'center' },
});
