/** Selects the fonts of a /DR dictionary (ISO 32000-2, 12.7.4.3) that a part still needs. */
import { PDFDict, PDFHexString, type PDFName, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { decodeContentStream } from '../document/decodeStream';
import { getName } from '../document/internedObjects';
import { lookupDicts, lookupValue } from '../document/lookup';
import { decodeText, parseName } from '../document/objectText';
import { getAcroForm, getFieldIndex } from './fieldIndex';
import { decodeByteString } from './keyedTrees';
import { memoizeByPart, type OutputPart } from './outputParts';
import { listNameTokens } from '../document/contentSummary';
import type { SelectedNode } from './treeIndex';
import { listAppearanceNames } from './usedResources';

/** Viewers use these without their being named. */
const IMPLICIT_FONT_NAMES = ['Helv', 'ZaDb'].map(getName);
/** These entries select fonts by family (ISO 32000-1, 12.7.3.4). */
const RICH_TEXT_KEYS = ['DS', 'RV', 'RC'];
/** The subset tag, vendor suffix and style in a name such as ABCDEF+TimesNewRomanPS-BoldMT. */
const FAMILY_AFFIXES = /^[A-Z]{6}\+|(PS)?(MT)?([-,].*)?$/g;

function listWithDescendants({ value, children }: SelectedNode<PDFDict>): PDFDict[] {
  return [value, ...children.flatMap(listWithDescendants)];
}

/** Returns '' for a stream that cannot be decoded. */
function decodeRichText(value: PDFObject | undefined): string {
  const isStream = value instanceof PDFStream;
  return decodeText(isStream ? PDFHexString.fromBytes(decodeContentStream(value)) : value);
}

function normalizeFamily(text: string): string {
  return text.replaceAll(' ', '').toLowerCase();
}

function getFamily(font: PDFObject | undefined): string {
  const baseFont = font instanceof PDFDict ? decodeText(lookupValue(font, 'BaseFont')) : '';
  return normalizeFamily(baseFont.replace(FAMILY_AFFIXES, ''));
}

const getFontUsage = memoizeByPart((part) => {
  const { input, pages } = part;
  const owners = [
    getAcroForm(input),
    ...getFieldIndex(input).tree.selectNodes(part).flatMap(listWithDescendants),
    ...pages.flatMap(({ page }) => lookupDicts(page.node, 'Annots')),
  ];
  const defaultAppearanceNames = owners
    .flatMap((owner) => listNameTokens(decodeByteString(lookupValue(owner, 'DA')) ?? ''))
    .map(parseName);
  const appearanceNames = pages
    .flatMap(({ page }) => listAppearanceNames(page))
    .flatMap(([category, name]) => (category === 'Font' ? name : []));
  const richTexts = owners.flatMap((owner) =>
    RICH_TEXT_KEYS.map((key) => decodeRichText(lookupValue(owner, key))),
  );
  return {
    names: new Set([...IMPLICIT_FONT_NAMES, ...defaultAppearanceNames, ...appearanceNames]),
    richText: normalizeFamily(richTexts.join('')),
  };
});

/** Omits the fonts of removed fields and pages, which can be most of the size of an extract. */
export function selectDefaultFonts(part: OutputPart, fonts: PDFDict): PDFDict {
  const { names, richText } = getFontUsage(part);
  function isUsed(name: PDFName): boolean {
    const family = getFamily(fonts.lookup(name));
    return names.has(name) || (family !== '' && richText.includes(family));
  }
  const entries = fonts.entries().filter(([name]) => isUsed(name));
  return PDFDict.fromMapWithContext(new Map(entries), fonts.context);
}
