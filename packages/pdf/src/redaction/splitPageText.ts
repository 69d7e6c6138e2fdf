import type { Rect } from '@paperdesk/contracts';
import { getCoveredFraction } from '@paperdesk/geometry';

import { isWhitespace, type PageCharacter } from '../ocr/pageCharacters';
import type { TermMatcher } from './termMatcher';

/** A box that covers less, as it may of the adjacent line, leaves a character legible. */
const MIN_COVERED_FRACTION = 0.25;
/** In em from the origin: a point that the ink of nearly every letter and digit surrounds. */
const ANCHOR_OFFSET = { x: 0.1, y: 0.3 };
/** In square em. */
const CHARACTER_AREA = 0.5;
/** A box that has less text than this fraction of its area can also have pictured words. */
const MIN_TEXT_FRACTION = 0.15;

/** Locates a character without its outline, which the fonts of some OCR layers leave blank. */
export function isAnchoredIn(
  { origin, angle, fontSize }: PageCharacter,
  { x, y, width, height }: Rect,
): boolean {
  // This runs several times for each character, so it allocates no matrix.
  const cosine = fontSize * Math.cos(angle);
  const sine = fontSize * Math.sin(angle);
  const anchorX = origin[0] + ANCHOR_OFFSET.x * cosine - ANCHOR_OFFSET.y * sine;
  const anchorY = origin[1] + ANCHOR_OFFSET.x * sine + ANCHOR_OFFSET.y * cosine;
  return anchorX >= x && anchorX <= x + width && anchorY >= y && anchorY <= y + height;
}

function isInside(character: PageCharacter, rects: readonly Rect[]): boolean {
  const fraction = rects.reduce((sum, rect) => sum + getCoveredFraction(character.box, rect), 0);
  return fraction >= MIN_COVERED_FRACTION || rects.some((rect) => isAnchoredIn(character, rect));
}

/** Returns a line break, which keeps the adjacent characters from forming a word or phrase. */
export function blankCharacter(character: PageCharacter): PageCharacter {
  return { ...character, text: '\n' };
}

export function joinCharacters(characters: readonly PageCharacter[]): string {
  return characters.map(({ text }) => text).join('');
}

export function blankMatches(
  characters: readonly PageCharacter[],
  matcher: TermMatcher,
  isBlanked: (match: PageCharacter[]) => boolean = () => true,
): PageCharacter[] {
  const byOffset = characters.flatMap((character) => character.text.split('').map(() => character));
  const matches = Array.from(matcher.findMatches(joinCharacters(characters)), ({ start, end }) =>
    byOffset.slice(start, end).filter((character) => !isWhitespace(character)),
  );
  const matched = new Set(matches.filter(isBlanked).flat());
  return characters.map((character) =>
    matched.has(character) ? blankCharacter(character) : character,
  );
}

function splitIntoWords(characters: readonly PageCharacter[]): PageCharacter[][] {
  const words: PageCharacter[][] = [[]];
  for (const character of characters) {
    if (isWhitespace(character)) words.push([]);
    else words.at(-1)?.push(character);
  }
  return words;
}

/** Returns the selected characters with the spaces between them. Each gap starts a new line. */
function joinSelection(
  characters: readonly PageCharacter[],
  isSelected: (character: PageCharacter) => boolean,
): string {
  return characters
    .map((character) => (isWhitespace(character) || isSelected(character) ? character.text : '\n'))
    .join('')
    .replaceAll(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim();
}

/** `remainingCharacters` has a blank in place of each character that is covered or cropped. */
export function splitPageText(
  characters: readonly PageCharacter[],
  rects: readonly Rect[],
  cropBox: Rect,
): { coveredTexts: string[]; remainingCharacters: PageCharacter[] } {
  const covered = new Set(characters.filter((character) => isInside(character, rects)));
  // An OCR layer locates words but not their characters, so a partly covered word is removed.
  const uncertainCharacters = splitIntoWords(characters)
    .filter((word) => word.some((character) => character.isInvisible && covered.has(character)))
    .flat();
  const removed = new Set([...covered, ...uncertainCharacters]);
  return {
    coveredTexts: [covered, removed].map((selection) =>
      joinSelection(characters, (character) => selection.has(character)),
    ),
    remainingCharacters: characters.map((character) =>
      removed.has(character) || !isInside(character, [cropBox])
        ? blankCharacter(character)
        : character,
    ),
  };
}

/** Returns true if the page's text says what `rect` shows. */
export function hasReliableText(characters: readonly PageCharacter[], rect: Rect): boolean {
  const textArea = characters
    .filter((character) => character.hasUnicode && !isWhitespace(character))
    .filter((character) => isInside(character, [rect]))
    .reduce((sum, { fontSize }) => sum + CHARACTER_AREA * fontSize ** 2, 0);
  return textArea >= MIN_TEXT_FRACTION * rect.width * rect.height;
}
