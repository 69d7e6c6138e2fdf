import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFStream,
} from '@cantoo/pdf-lib';

import { isPdfString, lookupDict } from '../document/lookup';
import { decodeText } from '../document/objectText';
import { hasSubtype } from './annotationText';

/** The strings under these keys are operators, dates or font and color data, and not content. */
const TECHNICAL_KEYS = new Set(
  [
    ...['DA', 'DS', 'Lang', 'M', 'CreationDate', 'ModDate', 'LastModified'],
    ...['CIDSystemInfo', 'FontDescriptor', 'ColorSpace', 'CS', 'OutputIntents', 'Extensions'],
  ].map(PDFName.of),
);
const TEXT_STREAM_KEYS = new Set(['JS', 'RC', 'RV', 'V', 'DV'].map(PDFName.of));
/** The name under one of these keys is a button state, which the form's author chose. */
const STATE_KEYS = new Set(['AS', 'V', 'DV'].map(PDFName.of));

/** In a file made from HTML, a destination name or tag ID can be a URL fragment, with escapes. */
const PERCENT_ENCODED_KEYS = new Set(
  ['URI', 'Dest', 'D', 'Names', 'ID', 'Headers'].map(PDFName.of),
);

/** A string, a text stream or a name that the document's author chose. */
export interface TextEntry {
  owner: PDFDict;
  /** The key of the value, or of the array that contains it. */
  key: string;
  value: PDFObject;
  text: string;
  replaceValue(value: PDFObject): void;
}

/** Returns the reachable dictionaries, including those of streams, but no technical ones. */
export function listDictionaries({ context, catalog }: PDFDocument): PDFDict[] {
  // The iteration also visits the objects that it adds, each once.
  const objects = new Set([catalog, context.lookup(context.trailerInfo.Info)]);
  for (const object of objects) {
    if (object instanceof PDFStream) {
      objects.add(object.dict);
    } else if (object instanceof PDFArray) {
      for (const element of object.asArray()) objects.add(context.lookup(element));
    } else if (object instanceof PDFDict) {
      for (const [key, value] of object.entries()) {
        if (!TECHNICAL_KEYS.has(key)) objects.add(context.lookup(value));
      }
    }
  }
  return [...objects].filter((object) => object instanceof PDFDict);
}

function decodePercentEscapes(text: string): string {
  return text.replaceAll(/(?:%[\da-f]{2})+/gi, (escapes) =>
    decodeText(PDFHexString.of(escapes.replaceAll('%', ''))),
  );
}

/** Returns true if a name under `key` is a button state, a destination or the name of a stamp. */
function hasCustomName(owner: PDFDict, key: PDFName): boolean {
  if (key === PDFName.of('D')) return owner.lookup(key) instanceof PDFName;
  return key === PDFName.of('Name') ? hasSubtype(owner, 'Stamp') : STATE_KEYS.has(key);
}

function readText(owner: PDFDict, key: PDFName, value: PDFObject): string | undefined {
  if (value instanceof PDFName) return hasCustomName(owner, key) ? decodeText(value) : undefined;
  // An XObject or an appearance can have the same key as a text stream.
  const isTextStream =
    value instanceof PDFStream &&
    TEXT_STREAM_KEYS.has(key) &&
    !['Subtype', 'BBox'].some((name) => value.dict.has(PDFName.of(name)));
  if (!isTextStream && !isPdfString(value)) return undefined;
  const text = decodeText(value);
  return PERCENT_ENCODED_KEYS.has(key) ? decodePercentEscapes(text) : text;
}

function* listValueEntries(owner: PDFDict, key: PDFName): Generator<TextEntry> {
  if (TECHNICAL_KEYS.has(key)) return;
  const visitedArrays = new Set<PDFArray>();
  const slots: [PDFObject | undefined, TextEntry['replaceValue']][] = [
    [owner.lookup(key), (value) => owner.set(key, value)],
  ];
  for (const [value, replaceValue] of slots) {
    if (value instanceof PDFArray && !visitedArrays.has(value)) {
      visitedArrays.add(value);
      for (let index = 0; index < value.size(); index++) {
        slots.push([value.lookup(index), (element) => value.set(index, element)]);
      }
    }
    const text = value && readText(owner, key, value);
    if (value && text) yield { owner, key: key.decodeText(), value, text, replaceValue };
  }
}

/** The states of a button are also the keys of its appearance dictionaries. */
function* listStateEntries(widget: PDFDict): Generator<TextEntry> {
  for (const mode of ['N', 'D', 'R']) {
    const states = lookupDict(lookupDict(widget, 'AP'), mode);
    if (states === undefined) continue;
    for (const [state, appearance] of states.entries()) {
      const replaceValue = (newState: PDFObject): void => {
        states.delete(state);
        if (newState instanceof PDFName) states.set(newState, appearance);
      };
      yield { owner: widget, key: 'AP', value: state, text: decodeText(state), replaceValue };
    }
  }
}

/** Yields the text in `dictionaries`, which is all but that of content streams. */
export function* listTextEntries(dictionaries: readonly PDFDict[]): Generator<TextEntry> {
  for (const dict of dictionaries) {
    const valueEntries = dict.keys().flatMap((name) => [...listValueEntries(dict, name)]);
    const entries = [...valueEntries, ...listStateEntries(dict)];
    yield* entries.filter(({ value }) => value !== PDFName.of('Off'));
  }
}
