import { PDFDict, type PDFDocument, type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import { decodeStream } from '../document/decodeStream';
import { getName } from '../document/internedObjects';
import { lookupValue } from '../document/lookup';
import { decodeName } from '../document/objectText';
import { isXfaValid } from './acroForm';
import { memoizeByInput } from './assemblyInput';
import { copyDestination } from './destinations';
import { isScriptAction, keepsDocumentScripts } from './documentScripts';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';

/** The catalog entries that hold no page content and apply to any selection of pages. */
const GENERAL_KEYS = [
  ...['Extensions', 'Lang', 'OutputIntents', 'PageLayout', 'PageMode'],
  ...['URI', 'Version', 'ViewerPreferences'],
];
/** A whole document keeps every catalog entry but these, which are rebuilt or conditional. */
const UNCOPIED_KEYS = new Set([
  ...['AA', 'AF', 'AcroForm', 'DPartRoot', 'Dests', 'MarkInfo', 'Metadata', 'Names'],
  ...['NeedsRendering', 'OCProperties', 'OpenAction', 'Outlines', 'PageLabels', 'Pages', 'Perms'],
  ...['StructTreeRoot', 'Threads', 'Type'],
]);
/** The XMP properties in which Adobe's applications store page thumbnails and page text. */
const PAGE_CONTENT_IN_XMP = /ns\.adobe\.com\/xap\/1\.0\/g\/img\/|photoshop:TextLayers/;

const inspectXmp = memoizeByInput(({ document }) => {
  const metadata = lookupValue(document.catalog, 'Metadata');
  try {
    const xml = metadata instanceof PDFRawStream ? decodeStream(metadata) : undefined;
    return { mayHavePageContent: PAGE_CONTENT_IN_XMP.test(new TextDecoder().decode(xml)) };
  } catch {
    return { mayHavePageContent: true };
  }
});

function canKeepXmp({ input, isComplete, isPrimary }: OutputPart): boolean {
  const metadata = lookupValue(input.document.catalog, 'Metadata');
  // XMP can claim conformance to a standard that the other inputs of a merge do not meet.
  if (!isPrimary || !(metadata instanceof PDFRawStream)) return false;
  return isComplete || !inspectXmp(input).mayHavePageContent;
}

/** Returns the catalog's /OpenAction and /AA. All actions of the latter are scripts. */
function copyDocumentActions(part: OutputPart): Entries {
  const { input, copier } = part;
  const openAction = lookupValue(input.document.catalog, 'OpenAction');
  const copyScripts = (value?: PDFObject): PDFObject | undefined =>
    value && keepsDocumentScripts(part) ? copier.copyObject(value) : undefined;
  const AA = copyScripts(lookupValue(input.document.catalog, 'AA'));
  if (isScriptAction(openAction)) return { AA, OpenAction: copyScripts(openAction) };
  if (openAction instanceof PDFDict) return { AA, OpenAction: copier.copyObject(openAction) };
  return { AA, OpenAction: copyDestination(part, openAction) };
}

/**
 * Gives `document` the highest version of `parts` and the metadata of the first, and returns that
 * part's catalog entries. /Perms is not among them, because a rewrite invalidates its signatures.
 */
export function copyDocumentProperties(
  parts: readonly OutputPart[],
  { context }: PDFDocument,
): Entries {
  const [part] = parts;
  if (part === undefined) return {};
  const { input, copier, isComplete, isPrimary } = part;
  const { catalog } = input.document;
  const isWholeDocument = isPrimary && isComplete;

  context.header = parts
    .map((other) => other.input.document.context.header)
    .reduce((highest, header) =>
      header.getVersionString() > highest.getVersionString() ? header : highest,
    );
  const { Info, ID } = input.document.context.trailerInfo;
  context.trailerInfo.Info = copier.copyObject(Info);
  if (isWholeDocument || part.isRevision) context.trailerInfo.ID = copier.copyObject(ID);

  const keys = catalog
    .keys()
    .map(decodeName)
    .filter((key) => (isWholeDocument ? !UNCOPIED_KEYS.has(key) : GENERAL_KEYS.includes(key)));
  if (canKeepXmp(part)) keys.push('Metadata');
  if (isXfaValid(parts)) keys.push('NeedsRendering');
  return {
    ...Object.fromEntries(keys.map((key) => [key, copier.copyObject(catalog.get(getName(key)))])),
    ...copyDocumentActions(part),
  };
}
