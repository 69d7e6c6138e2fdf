import { type PDFDict, type PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import { createNameTree, readNameTree } from '../pages/keyedTrees';
import { REDACTION_MARK, type TermMatcher } from './termMatcher';
import { listDictionaries, listTextEntries } from './textEntries';

/** Other objects refer to these strings, so a replacement must be unique and the same everywhere. */
const IDENTIFIER_KEYS = new Set(['Dest', 'D', 'Names', 'T', 'Fields', 'ID', 'Headers', 'NM']);
/** A partial replacement would change what these do. */
const ACTION_KEYS = new Set(['JS', 'URI']);
/** These repeat a plain text entry. */
const RICH_TEXT_KEYS = new Set(['RC', 'RV']);

/**
 * Returns the keys of `dict` whose data cannot be searched for covered content: XMP, private data of
 * applications, thumbnails, XFA, embedded files and the certificates of signatures.
 */
export function listOpaqueKeys(dict: PDFDict): string[] {
  const isPage = lookupValue(dict, 'Type') === PDFName.Page;
  const isFileSpecification = (candidate: PDFDict): boolean =>
    ['F', 'UF'].some((key) => lookupValue(lookupDict(candidate, 'EF'), key));
  return [
    ...['Metadata', 'PieceInfo', 'XFA'],
    ...(isPage ? ['Thumb'] : []),
    ...(isFileSpecification(dict) ? ['EF', 'RF'] : []),
    ...(lookupDicts(dict, 'AF').some(isFileSpecification) ? ['AF'] : []),
    ...(lookupValue(lookupDict(dict, 'V'), 'ByteRange') ? ['V'] : []),
  ].filter((key) => dict.has(PDFName.of(key)));
}

/** Has no letter or digit, so no term can match it. */
function createIdentifier(index: number): string {
  return REDACTION_MARK + index.toString(2).replaceAll('0', '-').replaceAll('1', '_');
}

function replaceTerms(dictionaries: readonly PDFDict[], matcher: TermMatcher): void {
  const identifiers = new Map<string, string>();
  function getIdentifier(text: string): string {
    const identifier = identifiers.get(text) ?? createIdentifier(identifiers.size);
    identifiers.set(text, identifier);
    return identifier;
  }

  for (const { owner, key, value, text, replaceValue } of listTextEntries(dictionaries)) {
    if (!matcher.hasMatch(text)) continue;
    if (value instanceof PDFName) replaceValue(PDFName.of(getIdentifier(text)));
    else if (IDENTIFIER_KEYS.has(key)) replaceValue(PDFString.of(getIdentifier(text)));
    else if (ACTION_KEYS.has(key)) replaceValue(PDFString.of(''));
    else if (RICH_TEXT_KEYS.has(key)) owner.delete(PDFName.of(key));
    else replaceValue(PDFHexString.fromText(matcher.replaceMatches(text)));
  }
}

function sortNameTree(owner: PDFDict | undefined, key: string): void {
  const treeRef = owner && createNameTree(owner.context, readNameTree(lookupDict(owner, key)));
  if (treeRef) owner.set(PDFName.of(key), treeRef);
}

/** Removes the metadata, the opaque data and the matches of `matcher` outside content streams. */
export function scrubDocument(document: PDFDocument, matcher: TermMatcher): void {
  const { context, catalog } = document;
  delete context.trailerInfo.Info;
  const dictionaries = listDictionaries(document);
  for (const dict of dictionaries) {
    for (const key of listOpaqueKeys(dict)) dict.delete(PDFName.of(key));
  }
  replaceTerms(dictionaries, matcher);
  sortNameTree(lookupDict(catalog, 'Names'), 'Dests');
  sortNameTree(lookupDict(catalog, 'Names'), 'JavaScript');
  sortNameTree(lookupDict(catalog, 'StructTreeRoot'), 'IDTree');
}
