/** Merges the default resources of several forms (ISO 32000-2, 12.7.4.3). */
import { type PDFContext, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { isPdfString, lookupDict, lookupValue } from '../document/lookup';
import { parseName } from '../document/objectText';
import { selectDefaultFonts } from './defaultFonts';
import { getAcroForm } from './fieldIndex';
import { decodeByteString, encodeByteString } from './keyedTrees';
import type { OutputPart } from './outputParts';
import { reserveNames } from './reserveNames';

const FONT_OPERAND = /\/([^\s/]+)(?=\s+\S+\s+Tf)/g;

/** /DR can be a dictionary that the pages share, so an incomplete part keeps only its fonts. */
export function getDefaultResources(
  part: OutputPart,
  owner: PDFDict | undefined,
): PDFDict | undefined {
  const resources = lookupDict(owner, 'DR');
  if (part.isComplete) return resources;
  const fonts = lookupDict(resources, 'Font');
  return resources?.context.obj({
    Font: fonts && selectDefaultFonts(part, fonts),
    Encoding: resources.get(getName('Encoding')),
  });
}

/** Returns equal values for the same font, and for two standard fonts that are interchangeable. */
function getFontIdentity(font: PDFObject | undefined): unknown {
  if (!(font instanceof PDFDict)) return font;
  const isStandard =
    lookupValue(font, 'Subtype') === getName('Type1') && !lookupValue(font, 'FontDescriptor');
  return isStandard ? ['BaseFont', 'Encoding'].map((key) => lookupValue(font, key)).join() : font;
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
      const entries = resources?.lookup(category);
      if (!(entries instanceof PDFDict)) continue;

      const renames = category === PDFName.Font ? reserveFontNames(part, entries) : undefined;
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
