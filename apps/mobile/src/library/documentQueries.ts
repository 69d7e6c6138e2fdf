import { normalizeDigits } from '@paperdesk/contracts';

import { normalizeName } from './names';
import type { DocumentRow, Settings } from './schema';

const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
/** Accents, and Hebrew and Arabic vowel points. The marks of other scripts are part of a word. */
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u05B0-\u05BD]|[\u064B-\u065F]/g;
/** Characters that Unicode does not decompose into the ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  // A name cannot contain a straight double quote.
  '“': '',
  '”': '',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');
const PADDED_NUMBER_LENGTH = 20;

interface NameKeys {
  searchKey: string;
  sortKey: string;
}

/** Rows are immutable, so their keys are computed once. */
const nameKeyCache = new WeakMap<DocumentRow, NameKeys>();

/** Removes differences of case, accents and digit script. */
function foldText(text: string): string {
  // Hermes implements `normalize` with a call into the operating system.
  if (PRINTABLE_ASCII_TEXT.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

function getNameKeys(document: DocumentRow): NameKeys {
  let keys = nameKeyCache.get(document);
  if (keys === undefined) {
    const searchKey = foldText(document.name);
    const sortKey = searchKey.replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_NUMBER_LENGTH, '0'),
    );
    keys = { searchKey, sortKey };
    nameKeyCache.set(document, keys);
  }
  return keys;
}

/** Compares code units, because `Intl.Collator` in Hermes makes a native call per comparison. */
function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/**
 * Sorts newest first, or by name ignoring case and accents, with numbers in numeric order.
 * Documents that were created together keep their order.
 */
export function sortDocuments(
  documents: readonly DocumentRow[],
  sortOrder: Settings['sortOrder'],
): DocumentRow[] {
  if (sortOrder === 'date') {
    return [...documents].sort((left, right) => compareKeys(right.updatedAt, left.updatedAt));
  }
  return documents
    .map((document) => ({ document, sortKey: getNameKeys(document).sortKey }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({ document }) => document);
}

/** Returns the documents whose name contains every word of `query`, ignoring case and accents. */
export function searchDocuments(
  documents: readonly DocumentRow[],
  query: string,
): readonly DocumentRow[] {
  const words = foldText(normalizeName(query)).match(/\S+/g);
  if (words === null) return documents;
  return documents.filter((document) => {
    const { searchKey } = getNameKeys(document);
    return words.every((word) => searchKey.includes(word));
  });
}
