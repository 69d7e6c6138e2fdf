import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRangePages, type ParsedRanges } from '../../library/pages/pageRanges';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

interface SplitSummaryProps {
  parsedRanges: ParsedRanges;
  pageCount: number;
}

function describeResult({ parsedRanges: { ranges }, pageCount }: SplitSummaryProps): string {
  if (ranges.length === 0) return 'Each range becomes a new file.';
  const omittedCount = pageCount - countRangePages(ranges);
  const omission = omittedCount === 0 ? '' : ` and leaves out ${formatCount(omittedCount, 'page')}`;
  return `Creates ${formatCount(ranges.length, 'new file')}${omission}. The original is kept.`;
}

/** Says what the ranges create or, if any is invalid, shows a chip for each with those in red. */
export function SplitSummary(props: SplitSummaryProps): ReactElement {
  const colors = useColors();
  const { rangeTexts, errors } = props.parsedRanges;
  const invalidIndexes = new Set(errors.map(({ rangeIndex }) => rangeIndex));
  return (
    <>
      {errors.length > 0 && (
        <View style={styles.chips}>
          {rangeTexts.map((rangeText, rangeIndex) => {
            const isInvalid = invalidIndexes.has(rangeIndex);
            const color = isInvalid ? 'onAccent' : 'text';
            return (
              <View
                key={rangeIndex}
                accessible
                accessibilityLabel={`${isInvalid ? 'Invalid range' : 'Range'} ${rangeText}`}
                style={[styles.chip, { backgroundColor: isInvalid ? colors.danger : colors.card }]}
              >
                <Icon
                  name={isInvalid ? 'alert-circle-outline' : 'file-outline'}
                  size={20}
                  color={color}
                />
                <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.text}>
                  {rangeText}
                </Text>
              </View>
            );
          })}
        </View>
      )}
      {errors.length === 0 && <Text color="textMuted">{describeResult(props)}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  text: { flexShrink: 1 },
});
