import { createQuadrantImage } from '@paperdesk/test-support/testImages';

/** The `a:srcRect` that removes the black border of the images below and leaves four quadrants. */
export const BORDER_CROP = 'l="10000" t="20000" r="30000" b="40000"';

const SIDE_LENGTH = 400;
const RECTANGLES = [
  { x: 0, y: 0, width: SIDE_LENGTH, height: SIDE_LENGTH, color: [0, 0, 0] },
  { x: 40, y: 80, width: 120, height: 80, color: [220, 30, 30] },
  { x: 160, y: 80, width: 120, height: 80, color: [30, 160, 60] },
  { x: 40, y: 160, width: 120, height: 80, color: [30, 60, 200] },
  { x: 160, y: 160, width: 120, height: 80, color: [240, 220, 40] },
];

function createSvg() {
  const elements = RECTANGLES.map(
    ({ x, y, width, height, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="rgb(${color})"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE_LENGTH} ${SIDE_LENGTH}">${elements.join('')}</svg>`,
  );
}

function createWmf() {
  const [SET_WINDOW_EXT, CREATE_BRUSH, SELECT_OBJECT, RECTANGLE] = [0x20c, 0x2fc, 0x12d, 0x41b];
  const END_OF_FILE = 0;
  const records = [
    [SET_WINDOW_EXT, SIDE_LENGTH, SIDE_LENGTH],
    ...RECTANGLES.flatMap(({ x, y, width, height, color: [red, green, blue] }, index) => [
      [CREATE_BRUSH, 0, red + (green << 8), blue, 0],
      [SELECT_OBJECT, index],
      [RECTANGLE, y + height, x + width, y, x],
    ]),
    [END_OF_FILE],
  ];
  // A record starts with its size in 16-bit words, as a 32-bit integer.
  const words = records.flatMap((record) => [record.length + 2, 0, ...record]);
  const header = [1, 9, 0x300, 9 + words.length, 0, RECTANGLES.length, 7, 0, 0];
  return Buffer.from(Uint16Array.from([...header, ...words]).buffer);
}

function createBitmap() {
  return createQuadrantImage(240, 160).extend({ left: 40, top: 80, right: 120, bottom: 160 });
}

export const svg = { extension: 'svg', content: createSvg() };
export const wmf = { extension: 'wmf', content: createWmf() };
export const png = { extension: 'png', content: await createBitmap().png().toBuffer() };
export const jpeg = { extension: 'jpeg', content: await createBitmap().jpeg().toBuffer() };
export const tiff = {
  extension: 'tiff',
  content: await createBitmap().tiff({ compression: 'lzw' }).toBuffer(),
};
