import type { Point, Rect } from '@paperdesk/contracts';
import { clipRect, type Matrix, moveInsidePage, transformPoint } from '@paperdesk/geometry';

import { extractView, type GrayImage } from './grayImage';
import type { Layout, ReadLines, TesseractLine } from './tesseract';

/** Text in a wrong orientation is read as words with a confidence near 30. */
const MIN_CONFIDENCE = 70;
/** A shorter word can be read confidently upside down, as "no" is. */
const MIN_EVIDENCE_LENGTH = 3;
/** A few words can be legible in more than one rotation. */
const MIN_CONCLUSIVE_SCORE = 30;
const SAMPLE_SIDE_PIXELS = 700;
/** With fewer words, a sample would be too small, and block detection may have missed text. */
const MIN_DENSE_WORD_COUNT = 30;
/** A sparse reading has no reading order, so it must score this many times as high. */
const MIN_SPARSE_GAIN = 1.1;

/** Coordinates are pixels from the top left of the image. */
export interface RecognizedWord {
  text: string;
  /** The ends of the baseline, in reading order. */
  start: Point;
  end: Point;
  /** From the descenders to the ascenders of its line. */
  height: number;
  isConfident: boolean;
}

interface Reading {
  words: RecognizedWord[];
  /** The number of characters that are evidence for the orientation. */
  score: number;
  /** Tesseract reads every vertical line downward, but finds the columns only of an upright page. */
  verticalWords: RecognizedWord[];
}

function isVertical({ baseline: { x0, y0, x1, y1 } }: TesseractLine): boolean {
  return Math.abs(y1 - y0) > Math.abs(x1 - x0);
}

function locateWords(line: TesseractLine, matrix: Matrix): RecognizedWord[] {
  const { x0, y0, x1, y1 } = line.baseline;
  function projectOnBaseline(x: number, y: number): Point {
    const fraction = isVertical(line) ? (y - y0) / (y1 - y0) : (x - x0) / (x1 - x0 || 1);
    return transformPoint([x0 + fraction * (x1 - x0), y0 + fraction * (y1 - y0)], matrix);
  }
  return line.words
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, bbox, confidence }) => ({
      text: text.trim(),
      start: projectOnBaseline(bbox.x0, y0 < y1 ? bbox.y0 : bbox.y1),
      end: projectOnBaseline(bbox.x1, y0 < y1 ? bbox.y1 : bbox.y0),
      height: line.rowAttributes.rowHeight,
      isConfident: confidence >= MIN_CONFIDENCE,
    }));
}

function countCharacters(words: readonly RecognizedWord[]): number {
  return words.reduce((sum, { text }) => sum + text.length, 0);
}

function countEvidence(words: readonly RecognizedWord[]): number {
  return countCharacters(
    words.filter(({ text, isConfident }) => isConfident && text.length >= MIN_EVIDENCE_LENGTH),
  );
}

function isMajority(characterCount: number, { words }: Reading): boolean {
  return characterCount >= countCharacters(words) / 2;
}

function getMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
}

/** Returns the square of `image` that has the most text. Misread words still locate it. */
function findSampleRect(image: GrayImage, words: readonly RecognizedWord[]): Rect {
  const radius = SAMPLE_SIDE_PIXELS / 2;
  const candidates = words.map(({ start: [x, y] }) => ({
    corner: { x: Math.round(x - radius), y: Math.round(y - radius) },
    characterCount: countCharacters(
      words.filter(
        ({ start }) => Math.max(Math.abs(start[0] - x), Math.abs(start[1] - y)) < radius,
      ),
    ),
  }));
  const { corner } = getMaxBy(candidates, ({ characterCount }) => characterCount);
  const square = { ...corner, width: SAMPLE_SIDE_PIXELS, height: SAMPLE_SIDE_PIXELS };
  return clipRect(moveInsidePage(square, image), image);
}

/**
 * Reads `image` in whichever of the four orientations gives the most confident text. Tesseract's
 * own orientation detection needs its legacy engine and a further model of 10 MB.
 */
export function recognizeImage(readLines: ReadLines, image: GrayImage): RecognizedWord[] {
  function readView(rect: Rect, rotationDegrees: number, layout: Layout): Reading {
    const { view, matrix } = extractView(image, rect, rotationDegrees);
    const lines = readLines(view, layout);
    const words = lines.flatMap((line) => locateWords(line, matrix));
    const verticalWords = lines.filter(isVertical).flatMap((line) => locateWords(line, matrix));
    return { words, verticalWords, score: countEvidence(words) - countEvidence(verticalWords) };
  }

  const imageRect = { x: 0, y: 0, width: image.width, height: image.height };

  function readImage(rotationDegrees: number): Reading {
    const blocks = readView(imageRect, rotationDegrees, 'blocks');
    if (blocks.words.length >= MIN_DENSE_WORD_COUNT) return blocks;
    const sparse = readView(imageRect, rotationDegrees, 'sparse');
    const isBetter = blocks.words.length === 0 || sparse.score > MIN_SPARSE_GAIN * blocks.score;
    return isBetter ? sparse : blocks;
  }

  /** Returns undefined if `rect` has no confident word in any rotation. */
  function searchRotations(rect: Rect, rotations: readonly number[]): number | undefined {
    let best: { rotationDegrees?: number; score: number } = { score: 0 };
    for (const rotationDegrees of rotations) {
      const reading = readView(rect, rotationDegrees, 'sparse');
      const { score } = reading;
      if (score > best.score) best = { rotationDegrees, score };
      if (score >= MIN_CONCLUSIVE_SCORE && isMajority(score, reading)) break;
    }
    return best.rotationDegrees;
  }

  function findRotation(upright: Reading): number {
    const { words, verticalWords } = upright;
    if (isMajority(countEvidence(verticalWords), upright)) return 270;
    const isSideways = isMajority(countCharacters(verticalWords), upright);
    const rotations = isSideways ? [90, 270, 0, 180] : [180, 0, 90, 270];
    const isDense = words.length >= MIN_DENSE_WORD_COUNT;
    const sampleRotation = isDense
      ? searchRotations(findSampleRect(image, words), rotations)
      : undefined;
    return sampleRotation ?? searchRotations(imageRect, rotations) ?? 0;
  }

  const upright = readImage(0);
  const rotationDegrees = isMajority(upright.score, upright) ? 0 : findRotation(upright);
  if (rotationDegrees === 0) return upright.words;
  return getMaxBy([upright, readImage(rotationDegrees)], ({ score }) => score).words;
}
