import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagePlan } from '../../library/pages/pagePlan';
import { parsePageRanges, type PageRange } from '../../library/pages/pageRanges';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { PageRangeField } from './PageRangeField';
import type { PageSelection } from './usePageSelection';

interface RangeSheetProps {
  pageCount: number;
  onClose: (ranges: PageRange[] | null) => void;
}

function RangeSheet({ pageCount, onClose }: RangeSheetProps): ReactElement {
  const [text, setText] = useState('');
  const parsedRanges = parsePageRanges(text, { pageCount, allowsOverlap: true });
  const isValid = parsedRanges.ranges.length > 0 && parsedRanges.errors.length === 0;
  function submitRanges(): void {
    if (isValid) onClose(parsedRanges.ranges);
  }
  return (
    <Sheet title="Select by number" hasTextInput onDismiss={() => onClose(null)}>
      <PageRangeField
        label="Pages to select"
        autoFocus
        value={text}
        parsedRanges={parsedRanges}
        pageCount={pageCount}
        onChangeText={setText}
        onSubmitEditing={submitRanges}
      />
      <Button label="Select" disabled={!isValid} onPress={submitRanges} />
    </Sheet>
  );
}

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
}

/** Shows the size of the selection, and selects typed ranges, all pages or none. */
export function PageSelectionBar({ pages, selection }: PageSelectionBarProps): ReactElement {
  const colors = useColors();
  const { showSheet } = useOverlays();
  const { selectedPages, selectPages } = selection;
  const selectedCount = selectedPages.length;

  async function selectRanges(): Promise<void> {
    const ranges = await showSheet<PageRange[]>((close) => (
      <RangeSheet pageCount={pages.length} onClose={close} />
    ));
    if (ranges)
      selectPages(ranges.flatMap((range) => pages.slice(range.startIndex, range.endIndex)));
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
        onPress={() => void selectRanges()}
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
