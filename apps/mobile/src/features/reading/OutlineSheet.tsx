import type { LinkTarget, OutlineItem } from '@paperdesk/contracts';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_INDENT_DEPTH = 4;
const MAX_WINDOW_FRACTION = 0.65;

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
  onClose: (target: LinkTarget | null) => void;
}

export function OutlineSheet({
  items,
  currentPageIndex,
  onClose,
}: OutlineSheetProps): ReactElement {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const currentIndex = findCurrentIndex(items, currentPageIndex);
  const rowHeight = TOUCH_TARGET_SIZE * Math.max(1, fontScale);
  // The sheet is a scroll view, in which a list is virtualized only if it has a fixed height.
  const height = Math.min((items.length + 1) * rowHeight, windowHeight * MAX_WINDOW_FRACTION);
  const firstIndex = currentIndex - Math.floor(height / rowHeight / 3);

  return (
    <Sheet title="Contents" onDismiss={() => onClose(null)}>
      <View style={[styles.list, { height }]}>
        <FlashList
          data={items}
          nestedScrollEnabled
          initialScrollIndex={
            firstIndex > 0 && items.length * rowHeight > height ? firstIndex : undefined
          }
          renderItem={({ item, index }) => (
            <OutlineRow item={item} isCurrent={index === currentIndex} onPress={onClose} />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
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
