import type { TextRun } from './itemizeParagraph';
import { getTotalWidth, isWhitespace, shapeGraphemes, type ShapedRun } from './shapeText';

function trimEnd(runs: readonly ShapedRun[]): ShapedRun[] {
  return runs.slice(0, runs.findLastIndex((run) => !isWhitespace(run)) + 1);
}

/** Shapes `word`, and splits it between graphemes if it is wider than `maxWidth`. */
function shapeWord(word: readonly TextRun[], maxWidth: number): ShapedRun[][] {
  const runs = shapeGraphemes(word);
  if (getTotalWidth(trimEnd(runs)) <= maxWidth) return [runs];

  const fragments: TextRun[][] = [];
  for (const grapheme of word) {
    const fragment = fragments.at(-1);
    if (fragment && getTotalWidth(trimEnd(shapeGraphemes([...fragment, grapheme]))) <= maxWidth) {
      fragment.push(grapheme);
    } else {
      fragments.push([grapheme]);
    }
  }
  return fragments.map(shapeGraphemes);
}

/** Converts logical order to visual order (UAX #9, rule L2), from `bidiLevel` upward. */
export function reorderRuns<Run extends TextRun>(runs: readonly Run[], bidiLevel = 0): Run[] {
  if (runs.length === 0) return [];
  const groups: Run[][] = [];
  let nestedRuns: Run[] = [];
  for (const run of runs) {
    if (run.bidiLevel > bidiLevel) {
      nestedRuns.push(run);
    } else {
      groups.push(reorderRuns(nestedRuns, bidiLevel + 1), [run]);
      nestedRuns = [];
    }
  }
  groups.push(reorderRuns(nestedRuns, bidiLevel + 1));
  return (bidiLevel % 2 === 1 ? groups.reverse() : groups).flat();
}

/** Wraps a paragraph at `maxWidth` em. Returns at least one line, with runs in logical order. */
export function breakLines(words: readonly TextRun[][], maxWidth: number): ShapedRun[][] {
  let line: ShapedRun[] = [];
  let lineWidth = 0;
  const lines = [line];
  for (const runs of words.flatMap((word) => shapeWord(word, maxWidth))) {
    const visibleWidth = getTotalWidth(trimEnd(runs));
    if (line.length > 0 && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      line = [];
      lineWidth = 0;
      lines.push(line);
    }
    line.push(...runs);
    lineWidth += getTotalWidth(runs);
  }
  return lines.map(trimEnd);
}
