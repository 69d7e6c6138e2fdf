import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chapter } from '../../library/pages/chapters';
import type { PagePlan } from '../../library/pages/pagePlan';
import type { PageRange } from '../../library/pages/pageRanges';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { RangeSheet } from './RangeSheet';
import type { PageSelection } from './usePageSelection';

function BarButton({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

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
        style={styles.count}
      >
        {selectedCount === 0
          ? formatCount(pages.length, 'page')
          : `${selectedCount} of ${pages.length} selected`}
      </Text>
      <BarButton
        label="Range"
        accessibilityLabel="Select range"
        onPress={() => runTask(selectRanges)}
      />
      <BarButton
        label="All"
        accessibilityLabel="Select all"
        disabled={selectedCount === pages.length}
        onPress={() => selectPages(pages)}
      />
      <BarButton
        label="None"
        accessibilityLabel="Select none"
        disabled={selectedCount === 0}
        onPress={() => selectPages([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
  },
  count: { flex: 1 },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
});
