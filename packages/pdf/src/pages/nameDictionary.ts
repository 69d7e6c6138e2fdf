/** The name dictionary (ISO 32000-2, 7.7.4) and the document's associated files (14.13). */
import type { PDFContext, PDFObject } from '@cantoo/pdf-lib';

import { lookupDict, lookupElements } from '../document/lookup';
import { decodeName } from '../document/objectText';
import { copyNamedDestinations } from './destinations';
import { keepsDocumentScripts } from './documentScripts';
import { createNameTree, readNameTree } from './keyedTrees';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';
import { reserveNames } from './reserveNames';

/** An attachment can be the source of the whole document, so an extract has none. */
function keepsAttachments({ isComplete, isRevision }: OutputPart): boolean {
  return isComplete || isRevision;
}

function keepsNameTree(part: OutputPart, category: string): boolean {
  if (category === 'EmbeddedFiles') return keepsAttachments(part);
  if (category === 'JavaScript') return keepsDocumentScripts(part);
  return part.isComplete && category !== 'Dests';
}

/** Returns the catalog's /Names and /AF. */
export function copyNameDictionary(parts: readonly OutputPart[], context: PDFContext): Entries {
  const trees = new Map<string, [string, PDFObject][]>([['Dests', copyNamedDestinations(parts)]]);
  for (const part of parts) {
    const dictionary = lookupDict(part.input.document.catalog, 'Names');
    const categories = dictionary?.keys().map(decodeName) ?? [];
    for (const category of categories.filter((name) => keepsNameTree(part, name))) {
      const outputEntries = trees.get(category) ?? [];
      const entries = readNameTree(lookupDict(dictionary, category));
      const usedNames = new Set(outputEntries.map(([name]) => name));
      const renames = reserveNames(new Map(entries).keys(), usedNames);
      for (const [name, value] of entries) {
        const copy = part.copier.copyObject(value);
        if (copy) outputEntries.push([renames.get(name) ?? name, copy]);
      }
      trees.set(category, outputEntries);
    }
  }

  const treeRefs: Entries = {};
  for (const [category, entries] of trees) treeRefs[category] = createNameTree(context, entries);
  const associatedFiles = parts
    .filter(keepsAttachments)
    .flatMap(({ input, copier }) =>
      copier.copyObjects(lookupElements(input.document.catalog, 'AF')),
    );
  return {
    Names: Object.values(treeRefs).some(Boolean) ? context.obj(treeRefs) : undefined,
    AF: associatedFiles.length > 0 ? context.obj(associatedFiles) : undefined,
  };
}
