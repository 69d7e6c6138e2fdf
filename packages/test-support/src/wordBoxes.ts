import type { Rect } from '@paperdesk/contracts';

import { runCommand } from './command';
import { getPageArguments } from './poppler';

const WORD_ELEMENT = /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)<\/word>/g;

/** Returns Poppler's words, with boxes in points from the top left of the displayed page. */
export function extractWordBoxes(
  pdfPath: string,
  { pageIndex = 0, password = '' }: { pageIndex?: number; password?: string } = {},
): { text: string; rect: Rect }[] {
  const { stdout } = runCommand('pdftotext', [
    ...['-bbox', '-cropbox', '-enc', 'UTF-8', '-upw', password],
    ...getPageArguments(pageIndex),
    pdfPath,
    '-',
  ]);
  return [...stdout.toString().matchAll(WORD_ELEMENT)].map(([, left, top, right, bottom, text]) => {
    const [x, y] = [Number(left), Number(top)];
    return {
      text: text ?? '',
      rect: { x, y, width: Number(right) - x, height: Number(bottom) - y },
    };
  });
}
