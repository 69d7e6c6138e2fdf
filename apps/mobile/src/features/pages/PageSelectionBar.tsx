import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Chapter } from '../../library/pages/chapters';
import type { PagePlan } from '../../library/pages/pagePlan';
import type { PageRange } from '../../library/pages/pageRanges';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { RangeSheet } from './RangeSheet';
import type { PageSelection } from './usePageSelection';

/** A width that does not depend on the text keeps the bar from wrapping when a page is selected. */
const COUNT_WIDTH = 100;

interface PageSelectionBarProps {
  pages: PagePlan;
  selection: PageSelection;
  /** Resolves with the ranges that are offered by name. */
  loadChapters?: () => Promise<Chapter[]>;
  onRangeSelected?: (range: PageRange) => void;
}

/** Shows the size of the selection, and selects typed ranges, all pages or none. */
export function PageSelectionBar({
  pages,
  selection,
  loadChapters,
  onRangeSelected,
}: PageSelectionBarProps): ReactElement {
  const colors = useColors();
  const { showSheet, reportError } = useOverlays();
  const runTask = useTask();
  const { selectedPages, selectPages } = selection;
  const { fontScale } = useWindowDimensions();
  const selectedCount = selectedPages.length;

  async function selectRanges(task: Task): Promise<void> {
    task.showProgress('Loading contents…');
    // An unreadable outline must not prevent typing a range.
    const chapters = (await loadChapters?.().catch(reportError)) ?? [];
    task.hideProgress();
    const ranges = await showSheet<PageRange[]>((close) => (
      <RangeSheet pageCount={pages.length} chapters={chapters} onClose={close} />
    ));
    if (ranges?.[0] === undefined) return;
    selectPages(ranges.flatMap((range) => pages.slice(range.startIndex, range.endIndex)));
    onRangeSelected?.(ranges[0]);
  }

  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Text
        aria-live="polite"
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.count, { flexBasis: COUNT_WIDTH * fontScale }]}
      >
        {selectedCount === 0
          ? formatCount(pages.length, 'page')
          : `${selectedCount} of ${pages.length} selected`}
      </Text>
      <View style={styles.buttons}>
        <TextButton
          label="Range"
          accessibilityLabel="Select range"
          onPress={() => runTask(selectRanges)}
        />
        <TextButton
          label="All"
          accessibilityLabel="Select all"
          disabled={selectedCount === pages.length}
          onPress={() => selectPages(pages)}
        />
        <TextButton
          label="None"
          accessibilityLabel="Select none"
          disabled={selectedCount === 0}
          onPress={() => selectPages([])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
  },
  count: { flexGrow: 1, paddingLeft: spacing.lg },
  buttons: { flexDirection: 'row' },
});
