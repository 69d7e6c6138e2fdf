import type { ReactElement } from 'react';

import type { ParsedRanges, RangeErrorCode } from '../../library/pages/pageRanges';
import { TextField, type TextFieldProps } from '../../ui/TextField';

function describeRangeError(code: RangeErrorCode, pageCount: number): string {
  switch (code) {
    case 'malformed':
      return 'is not a page or a range like 2-5';
    case 'out_of_range':
      return `is outside pages 1 to ${pageCount}`;
    case 'reversed':
      return 'must start with the lower page';
    case 'overlap':
      return 'overlaps an earlier range';
  }
}

interface PageRangeFieldProps extends Omit<TextFieldProps, 'error'> {
  /** The result of parsing `value`. */
  parsedRanges: ParsedRanges;
  pageCount: number;
}

/** A text field for page ranges that lists each invalid range with its reason. */
export function PageRangeField({
  parsedRanges: { rangeTexts, errors },
  pageCount,
  ...props
}: PageRangeFieldProps): ReactElement {
  const messages = errors.map(
    ({ rangeIndex, code }) => `“${rangeTexts[rangeIndex]}” ${describeRangeError(code, pageCount)}`,
  );
  return (
    <TextField
      placeholder="e.g. 1-3, 4-6"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      error={messages.length > 0 ? messages.join('\n') : undefined}
      {...props}
    />
  );
}
