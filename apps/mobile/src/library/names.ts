import { AppError, MAX_NAME_LENGTH } from '@paperdesk/contracts';

const FALLBACK_NAME = 'Document';
/** File systems allow 255 bytes. The remainder is for a " (2)" that the destination may append. */
const MAX_FILE_NAME_BYTES = 245;

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
export const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;
/** Also unpaired surrogates, zero-width spaces and direction overrides. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

function getUtf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

function removePdfExtension(name: string): string {
  return name.replace(/(\.pdf\s*)+$/i, '').trimEnd();
}

/** Appends `suffix` to as many code points of `name` as fit in MAX_NAME_LENGTH. */
export function appendWithinLimit(name: string, suffix: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}

function sanitizeName(text: string): string {
  const allowedText = text
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(RESERVED_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  return removePdfExtension(allowedText);
}

/** True if `normalizeName` would truncate `text`. */
export function isNameTooLong(text: string): boolean {
  return Array.from(sanitizeName(text)).length > MAX_NAME_LENGTH;
}

/** Applies the name rules to typed text. Returns an empty string if nothing visible remains. */
export function normalizeName(text: string): string {
  // Truncation can expose another extension.
  const name = removePdfExtension(appendWithinLimit(sanitizeName(text), ''));
  return VISIBLE_CHARACTER.test(name) ? name : '';
}

/** Returns the normalized name. Throws `invalid_name` if it is empty. */
export function parseName(text: string): string {
  const name = normalizeName(text);
  if (name === '') throw new AppError('invalid_name', 'name is empty after normalization');
  return name;
}

/** Returns the document name for a picked file: `fileName` without its extension, never empty. */
export function getNameFromFileName(fileName: string): string {
  return normalizeName(fileName.replace(/\.(docx?|xlsx?)$/i, '')) || FALLBACK_NAME;
}

/**
 * Returns a function that makes each name unique among `existingNames` and its own earlier results,
 * ignoring case, by appending " (2)", " (3)" and so on.
 */
export function createNameAllocator(
  existingNames: readonly string[],
  appendSuffix: (name: string, suffix: string) => string = appendWithinLimit,
): (name: string) => string {
  const usedNames = new Set(existingNames.map((name) => name.toLowerCase()));
  return (name) => {
    let uniqueName = appendSuffix(name, '');
    for (let copyNumber = 2; usedNames.has(uniqueName.toLowerCase()); copyNumber++) {
      uniqueName = appendSuffix(name, ` (${copyNumber})`);
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}

/** Returns a file name for other apps: `name`, shortened if necessary, and the ASCII `suffix`. */
export function getExportFileName(name: string, suffix: string): string {
  let stem = '';
  let byteCount = suffix.length;
  // A leading period would hide the file.
  for (const character of name.replace(/^[.\s]+/, '') || FALLBACK_NAME) {
    // iOS decomposes file names, and Android stores them as given.
    byteCount += Math.max(getUtf8Length(character), getUtf8Length(character.normalize('NFD')));
    if (byteCount > MAX_FILE_NAME_BYTES) break;
    stem += character;
  }
  return stem.trimEnd() + suffix;
}

/** Returns a function that turns each document name into a distinct file name for other apps. */
export function createPdfNameAllocator(): (name: string) => string {
  return createNameAllocator([], (name, suffix) => getExportFileName(name, `${suffix}.pdf`));
}
