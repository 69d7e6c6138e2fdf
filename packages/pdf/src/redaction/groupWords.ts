import { invertMatrix, transformPoint, transformRect } from '@paperdesk/geometry';

import { getBaselineMatrix, type LayerWord } from '../ocr/textLayer';
import { isWhitespace, type PageCharacter } from '../ocr/pageCharacters';

/** These three are in em. */
const MAX_BASELINE_SHIFT = 0.1;
const MAX_ADVANCE = 1.5;
const MIN_LAST_ADVANCE = 0.2;

type CharacterRun = [PageCharacter, ...PageCharacter[]];

function isContinuation(previous: PageCharacter, character: PageCharacter): boolean {
  const [x, y] = transformPoint(character.origin, invertMatrix(getBaselineMatrix(previous)));
  const tolerance = MAX_BASELINE_SHIFT * previous.fontSize;
  return Math.abs(y) < tolerance && x > -tolerance && x < MAX_ADVANCE * previous.fontSize;
}

function createWord(run: CharacterRun, hasTrailingSpace: boolean): LayerWord {
  const [{ origin, angle, fontSize }] = run;
  const toBaseline = invertMatrix(getBaselineMatrix(run[0]));
  const offsets = run.map((character) => transformPoint(character.origin, toBaseline)[0]);
  const lastBox = transformRect((run.at(-1) ?? run[0]).box, toBaseline);
  const minWidth = Math.max(0, offsets.at(-1) ?? 0) + MIN_LAST_ADVANCE * fontSize;
  const width = Math.max(lastBox.x + lastBox.width, minWidth);
  // The characters of a ligature have one origin, and share its advance.
  const advances = offsets.map((offset) => {
    const nextIndex = offsets.lastIndexOf(offset) + 1;
    return ((offsets[nextIndex] ?? width) - offset) / (nextIndex - offsets.indexOf(offset));
  });
  const text = run.map((character) => character.text).join('');
  return { text, origin, angle, fontSize, width, advances, hasTrailingSpace };
}

/** Joins the characters that follow each other on one baseline. Each keeps its position. */
export function groupWords(characters: readonly PageCharacter[]): LayerWord[] {
  const words: LayerWord[] = [];
  let run: CharacterRun | undefined;
  for (const [index, character] of characters.entries()) {
    if (isWhitespace(character)) continue;
    if (run) run.push(character);
    else run = [character];
    const next = characters[index + 1];
    const hasTrailingSpace = next === undefined || isWhitespace(next);
    if (hasTrailingSpace || !isContinuation(character, next)) {
      words.push(createWord(run, hasTrailingSpace));
      run = undefined;
    }
  }
  return words;
}
