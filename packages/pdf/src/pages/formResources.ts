/** Merges the default resources of several forms (ISO 32000-2, 12.7.4.3). */
import { type PDFContext, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { isPdfString, lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import { parseName } from '../document/objectText';
import { getAcroForm, getFieldIndex } from './fieldIndex';
import { decodeByteString, encodeByteString } from './keyedTrees';
import type { OutputPart } from './outputParts';
import { reserveNames } from './reserveNames';
import type { SelectedNode } from './treeIndex';
import { listAppearanceNames } from './usedResources';

const NAME_TOKEN = /\/[^\s/]+/g;
const FONT_OPERAND = /\/([^\s/]+)(?=\s+\S+\s+Tf)/g;

/** /DR can be a dictionary that the pages share, so an incomplete part keeps only its fonts. */
export function getDefaultResources(
  part: OutputPart,
  owner: PDFDict | undefined,
): PDFDict | undefined {
  const resources = lookupDict(owner, 'DR');
  if (part.isComplete) return resources;
  const [Font, Encoding] = ['Font', 'Encoding'].map((key) => resources?.get(PDFName.of(key)));
  return resources?.context.obj({ Font, Encoding });
}

function isStandardFont(font: PDFObject | undefined): font is PDFDict {
  return (
    font instanceof PDFDict &&
    lookupValue(font, 'Subtype') === getName('Type1') &&
    !lookupValue(font, 'FontDescriptor')
  );
}

function listWithDescendants({ value, children }: SelectedNode<PDFDict>): PDFDict[] {
  return [value, ...children.flatMap(listWithDescendants)];
}

/** Returns the resource names that the form, the fields and the annotations of `part` use. */
function collectUsedNames(part: OutputPart): Set<PDFName> {
  const { input, pages } = part;
  const defaultAppearances = [
    getAcroForm(input),
    ...getFieldIndex(input).tree.selectNodes(part).flatMap(listWithDescendants),
    ...pages.flatMap(({ page }) => lookupDicts(page.node, 'Annots')),
  ].map((owner) => decodeByteString(lookupValue(owner, 'DA')));
  const tokens = defaultAppearances.flatMap((operators) => operators?.match(NAME_TOKEN) ?? []);
  return new Set([
    ...tokens.map((token) => parseName(token.slice('/'.length))),
    ...pages.flatMap(({ page }) => listAppearanceNames(page)).map(([, name]) => name),
  ]);
}

/**
 * An incomplete part omits the fonts of removed fields, which can be most of its size. It keeps the
 * standard fonts, because viewers use /Helv and /ZaDb without their being named.
 */
function selectFonts(part: OutputPart, fonts: PDFDict): PDFDict {
  if (part.isComplete) return fonts;
  const usedNames = collectUsedNames(part);
  const entries = fonts
    .entries()
    .filter(([name]) => usedNames.has(name) || isStandardFont(fonts.lookup(name)));
  return PDFDict.fromMapWithContext(new Map(entries), fonts.context);
}

/** Returns equal values for the same font, and for two standard fonts that are interchangeable. */
function getFontIdentity(font: PDFObject | undefined): unknown {
  if (!isStandardFont(font)) return font;
  return ['BaseFont', 'Encoding'].map((key) => lookupValue(font, key)).join();
}

function renameFontOperands({ input, copier }: OutputPart, renames: Map<string, string>): void {
  copier.setEntryRule('DA', (value) => {
    const appearance = input.document.context.lookup(value);
    const operators = isPdfString(appearance) ? decodeByteString(appearance) : undefined;
    if (operators === undefined) return copier.copyObject(value);
    return encodeByteString(
      operators.replace(FONT_OPERAND, (operand, token: string) => {
        const newName = renames.get(parseName(token).decodeText());
        return newName === undefined ? operand : PDFName.of(newName).asString();
      }),
    );
  });
}

/** Returns the output's /DR. A font whose name is taken gets a new one, also in each /DA. */
export function copyDefaultResources(parts: readonly OutputPart[], context: PDFContext): PDFDict {
  const outputResources = context.obj({});
  const fontIdentities = new Map<string, unknown>();

  function reserveFontNames(part: OutputPart, fonts: PDFDict): Map<string, string> {
    const collidingNames: string[] = [];
    for (const key of fonts.keys()) {
      const [name, identity] = [key.decodeText(), getFontIdentity(fonts.lookup(key))];
      if (!fontIdentities.has(name)) fontIdentities.set(name, identity);
      else if (fontIdentities.get(name) !== identity) collidingNames.push(name);
    }
    const renames = reserveNames(collidingNames, new Set(fontIdentities.keys()));
    for (const [name, newName] of renames) fontIdentities.set(newName, lookupValue(fonts, name));
    if (renames.size > 0) renameFontOperands(part, renames);
    return renames;
  }

  for (const part of parts) {
    const resources = getDefaultResources(part, getAcroForm(part.input));
    for (const category of resources?.keys() ?? []) {
      const allEntries = resources?.lookup(category);
      if (!(allEntries instanceof PDFDict)) continue;

      const isFontCategory = category === PDFName.Font;
      const entries = isFontCategory ? selectFonts(part, allEntries) : allEntries;
      const renames = isFontCategory ? reserveFontNames(part, entries) : undefined;
      const outputEntries = outputResources.lookupMaybe(category, PDFDict) ?? context.obj({});
      outputResources.set(category, outputEntries);
      for (const [key, value] of entries.entries()) {
        const newName = renames?.get(key.decodeText());
        const outputKey = newName === undefined ? key : PDFName.of(newName);
        const copy = outputEntries.get(outputKey) ?? part.copier.copyObject(value);
        if (copy) outputEntries.set(outputKey, copy);
      }
    }
  }
  return outputResources;
}
