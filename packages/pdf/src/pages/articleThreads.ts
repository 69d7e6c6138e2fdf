/** Article threads (ISO 32000-2, 12.4.3). The beads of a thread form a circular list. */
import type { PDFDict, PDFRef } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import { findPageIndex, memoizeByInput } from './assemblyInput';
import type { OutputPart } from './outputParts';
import { TreeIndex } from './treeIndex';

const getThreadIndex = memoizeByInput((input) => {
  const index = new TreeIndex<PDFDict>();
  const visitedBeads = new Set<PDFDict>();
  for (const thread of lookupDicts(input.document.catalog, 'Threads')) {
    const threadNode = index.addNode(thread, undefined);
    let bead = lookupDict(thread, 'F');
    for (; bead && !visitedBeads.has(bead); bead = lookupDict(bead, 'N')) {
      visitedBeads.add(bead);
      const pageIndex = findPageIndex(input, lookupValue(bead, 'P'));
      if (pageIndex !== undefined) index.addOwner(index.addNode(bead, threadNode), pageIndex);
    }
  }
  return index;
});

/** Returns the threads that have a bead in `part`, each reduced to those beads. */
export function copyThreads(part: OutputPart): PDFRef[] {
  const { input, copier } = part;
  const threads = getThreadIndex(input).selectNodes(part);
  return threads.flatMap(({ value: thread, children: beads }) => {
    if (beads.length === 0) return [];
    const getBeadRef = (index: number): PDFRef | undefined =>
      copier.getOutputRef(beads.at(index % beads.length)?.value);
    const threadRef = copier.addDict(thread, () => ({ F: getBeadRef(0) }));
    beads.forEach(({ value: bead }, index) => {
      copier.addDict(bead, () => ({
        T: threadRef,
        N: getBeadRef(index + 1),
        V: getBeadRef(index - 1),
      }));
    });
    return threadRef;
  });
}
