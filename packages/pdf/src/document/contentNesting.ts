/** Finds the unbalanced operators of a content stream (ISO 32000-2, 7.8.2) without running it. */
import { createByteClass, skipInlineImageData, skipToken } from './contentTokens';

const CLOSING_OPERATORS = new Map([
  ['q', 'Q'],
  ['BT', 'ET'],
  ['BMC', 'EMC'],
  ['BDC', 'EMC'],
]);
const MAX_OPERATOR_LENGTH = 3;

const isNestingOperatorStart = createByteClass('qQBEI');

interface ContentNesting {
  /** The operators that close what the content leaves open, innermost first. */
  missingOperators: string[];
  /** The offset of each `Q` that has no matching `q`. */
  unmatchedRestoreOffsets: number[];
}

export function analyzeNesting(content: Uint8Array): ContentNesting {
  const expectedOperators: string[] = [];
  const unmatchedRestoreOffsets: number[] = [];
  let inlineImageStart = 0;

  for (let end = 0; end < content.length;) {
    const start = end;
    end = skipToken(content, start);
    if (end - start > MAX_OPERATOR_LENGTH || !isNestingOperatorStart(content[start])) continue;

    const operator = String.fromCharCode(...content.subarray(start, end));
    const closingOperator = CLOSING_OPERATORS.get(operator);
    if (operator === 'BI') {
      inlineImageStart = end;
    } else if (operator === 'ID') {
      end = skipInlineImageData(content, inlineImageStart, end);
    } else if (closingOperator !== undefined) {
      expectedOperators.push(closingOperator);
    } else {
      const index = expectedOperators.lastIndexOf(operator);
      if (index >= 0) expectedOperators.splice(index, 1);
      else if (operator === 'Q') unmatchedRestoreOffsets.push(start);
    }
  }
  return { missingOperators: expectedOperators.reverse(), unmatchedRestoreOffsets };
}
