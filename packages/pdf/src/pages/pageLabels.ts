/** Page labels (ISO 32000-2, 12.4.2). A label usually repeats what its page shows, so it follows it. */
import { type PDFContext, PDFDict, PDFName, type PDFRef } from '@cantoo/pdf-lib';

import { isPdfString, lookupDict, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { type AssemblyInput, memoizeByInput } from './assemblyInput';
import { createNumberTree, readNumberTree } from './keyedTrees';

interface PageLabel {
  range: PDFDict;
  number: number;
}

const getPageLabels = memoizeByInput(({ document }) => {
  const ranges = readNumberTree(lookupDict(document.catalog, 'PageLabels'));
  let label: PageLabel | undefined;
  return document.getPages().map((_page, pageIndex) => {
    const range = document.context.lookup(ranges.get(pageIndex));
    if (range instanceof PDFDict) label = { range, number: lookupNumbers(range, 'St')[0] ?? 1 };
    else label &&= { range: label.range, number: label.number + 1 };
    return label;
  });
});

/** Returns the output's /PageLabels. A page without a label is numbered by its new position. */
export function copyPageLabels(
  pages: readonly { input: AssemblyInput | undefined; pageIndex: number }[],
  context: PDFContext,
): PDFRef | undefined {
  const labels = pages.map(({ input, pageIndex }) => input && getPageLabels(input)[pageIndex]);
  if (labels.every((label) => label === undefined)) return undefined;

  const decimalRange = context.obj({ S: 'D' });
  const outputRanges = new Map<number, PDFDict>();
  let previousLabel: PageLabel | undefined;
  labels.forEach((inputLabel, pageIndex) => {
    const { range, number } = inputLabel ?? { range: decimalRange, number: pageIndex + 1 };
    if (range !== previousLabel?.range || number !== previousLabel.number + 1) {
      const [style, prefix] = [lookupValue(range, 'S'), lookupValue(range, 'P')];
      const S = style instanceof PDFName ? style : undefined;
      const P = isPdfString(prefix) ? prefix : undefined;
      outputRanges.set(pageIndex, context.obj({ S, P, St: number }));
    }
    previousLabel = { range, number };
  });
  return createNumberTree(context, outputRanges);
}
