import type { LinkTarget, OutlineItem } from '@paperdesk/contracts';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Chapter } from '../../library/pages/chapters';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { describeRange } from '../pages/describeRange';

const MAX_INDENT_DEPTH = 4;
/** The rows that are shown above the current one when the list opens scrolled. */
const LEADING_ROW_COUNT = 1;

function getPageIndex({ target }: OutlineItem): number | undefined {
  return target?.type === 'page' ? target.pageIndex : undefined;
}

/** Returns the first item on the page at `pageIndex`, or else the last one before it, or -1. */
function findCurrentIndex(items: readonly OutlineItem[], pageIndex: number): number {
  const pageIndexes = items.map((item) => getPageIndex(item) ?? Infinity);
  if (pageIndexes.includes(pageIndex)) return pageIndexes.indexOf(pageIndex);
  return pageIndexes.lastIndexOf(
    pageIndexes.reduce((best, index) => (index < pageIndex ? Math.max(best, index) : best), -1),
  );
}

interface OutlineRowProps {
  item: OutlineItem;
  isCurrent: boolean;
  onPress: (target: LinkTarget) => void;
}

function OutlineRow({ item, isCurrent, onPress }: OutlineRowProps): ReactElement {
  const colors = useColors();
  const { depth, target } = item;
  const title = item.title || 'Untitled';
  const pageIndex = getPageIndex(item);
  const indent = { paddingLeft: spacing.sm + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg };
  const titleText = (
    <Text variant={depth === 0 ? 'bodyStrong' : 'body'} numberOfLines={3} style={styles.title}>
      {title}
    </Text>
  );
  if (target === null) return <View style={[styles.row, indent]}>{titleText}</View>;

  return (
    <Touchable
      accessibilityLabel={pageIndex === undefined ? title : `${title}, page ${pageIndex + 1}`}
      aria-selected={isCurrent}
      onPress={() => onPress(target)}
      style={[styles.row, indent, isCurrent && { backgroundColor: colors.accentTint }]}
    >
      {titleText}
      {isCurrent && <Icon name="bookmark" size={18} color="accent" />}
      {pageIndex === undefined ? (
        <Icon name="open-in-new" size={18} color="textMuted" />
      ) : (
        <Text variant="caption" color="textMuted">
          {pageIndex + 1}
        </Text>
      )}
    </Touchable>
  );
}

interface OutlineSheetProps {
  items: readonly OutlineItem[];
  currentPageIndex: number;
  /** The chapter that contains the current page. */
  chapter: Chapter | undefined;
  /** Receives the target to go to, or the chapter to extract. */
  onClose: (choice: LinkTarget | Chapter | null) => void;
}

export function OutlineSheet({
  items,
  currentPageIndex,
  chapter,
  onClose,
}: OutlineSheetProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const currentIndex = findCurrentIndex(items, currentPageIndex);
  const isBelowMiddle = currentIndex * TOUCH_TARGET_SIZE * fontScale > height / 2;

  return (
    <Sheet title="Contents" hasList onDismiss={() => onClose(null)}>
      <View style={styles.list}>
        <FlashList
          data={items}
          initialScrollIndex={isBelowMiddle ? currentIndex - LEADING_ROW_COUNT : undefined}
          renderItem={({ item, index }) => (
            <OutlineRow item={item} isCurrent={index === currentIndex} onPress={onClose} />
          )}
        />
      </View>
      {chapter && (
        <View style={[styles.footer, { borderColor: colors.border }]}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.chapter}>
            {isLargeText ? describeRange(chapter) : `${describeRange(chapter)} · ${chapter.title}`}
          </Text>
          <Button
            label="Extract chapter"
            icon="file-export-outline"
            variant="secondary"
            onPress={() => onClose(chapter)}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.sm },
  footer: { gap: spacing.sm, marginTop: -spacing.lg, paddingTop: spacing.sm, borderTopWidth: 1 },
  chapter: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  title: { flex: 1 },
});
