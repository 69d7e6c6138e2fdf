import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { createQuadrantImage } from '@paperdesk/test-support/testImages';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseImage } from '../src/images/parseImage';

const IDENTITY = [1, 0, 0, 1, 0, 0];
const UNREADABLE = expect.objectContaining({ code: 'unreadable_image' });

const jpeg = await createQuadrantImage().jpeg().toBuffer();
const png = await createQuadrantImage().png().toBuffer();
const samples = Object.entries({
  'baseline JPEG': jpeg,
  'progressive JPEG': await createQuadrantImage().jpeg({ progressive: true }).toBuffer(),
  'JPEG with a thumbnail': insertSegment(0xe1, `Exif\0\0${jpeg.toString('latin1')}`),
  PNG: png,
  'lossy WebP': await createQuadrantImage().webp().toBuffer(),
  'lossless WebP': await createQuadrantImage().webp({ lossless: true }).toBuffer(),
  'extended WebP': await createQuadrantImage().withIccProfile('p3').webp().toBuffer(),
});

function insertSegment(marker, payloadText, offset = 2) {
  const payload = Buffer.from(payloadText, 'latin1');
  const header = Buffer.of(0xff, marker, 0, 0);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, offset), header, payload, jpeg.subarray(offset)]);
}

test.each(samples)('parseImage reads the size of a %s', (_name, bytes) => {
  expect(parseImage(bytes)).toMatchObject({ width: 120, height: 80 });
});

test.each(samples)('a %s has the same pixels without its metadata', async (_name, bytes) => {
  const { fileChunks } = parseImage(bytes);

  const { data } = await decodeImage(Buffer.concat(fileChunks));
  expect(data.equals((await decodeImage(bytes)).data)).toBe(true);
});

test.each(samples)('a %s that is truncated anywhere is unreadable', (_name, bytes) => {
  // The last byte of a WebP can be padding.
  const property = fc.property(fc.nat(bytes.length - 2), (length) => {
    expect(() => parseImage(bytes.subarray(0, length))).toThrow(UNREADABLE);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['EXIF', insertSegment(0xe1, 'Exif\0\0SECRET')],
  ['XMP', insertSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0SECRET')],
  ['IPTC', insertSegment(0xed, 'Photoshop 3.0\0SECRET')],
  ['a multi-picture index', insertSegment(0xe2, 'MPF\0SECRET')],
  ['a JFIF thumbnail', insertSegment(0xe0, 'JFIF\0\x01\x01\0\0\x01\0\x01\x02\x01SECRET')],
  ['a comment', insertSegment(0xfe, 'SECRET')],
  ['a comment after the scan', insertSegment(0xfe, 'SECRET', jpeg.length - 2)],
  ['an appended video', Buffer.concat([jpeg, Buffer.from('ftypmp42SECRET')])],
  ['an appended gain map', Buffer.concat([jpeg, insertSegment(0xdb, 'SECRET')])],
])('the embedded data of a JPEG omits %s', (_name, bytes) => {
  const { embeddable } = parseImage(bytes);

  expect(Buffer.concat(embeddable.chunks).toString('latin1')).not.toContain('SECRET');
});

test('the scan of a JPEG is a view of the file, not a copy', () => {
  const bytes = new Uint8Array(jpeg);

  const scan = parseImage(bytes).embeddable.chunks.at(-2);

  expect(scan.buffer).toBe(bytes.buffer);
});

test('damaged EXIF data leaves a JPEG as it is stored', () => {
  const bytes = insertSegment(0xe1, 'Exif\0\0MM\0*\xff\xff\xff\xf0');

  expect(parseImage(bytes).orientation).toEqual(IDENTITY);
});

test.each([
  ['is for another color space', `\0\0\0\x14${' '.repeat(12)}CMYK`],
  ['is incomplete', `\0\0\x10\0${' '.repeat(12)}RGB `],
])('a color profile that %s is ignored', (_name, profile) => {
  const bytes = insertSegment(0xe2, `ICC_PROFILE\0\x01\x01${profile}`);

  expect(parseImage(bytes).embeddable.profileChunks).toBeUndefined();
});

test('an RGB profile in a grayscale PNG is ignored', async () => {
  const colorPng = await createQuadrantImage().withIccProfile('p3').png().toBuffer();
  const grayPng = await createQuadrantImage().toColorspace('b-w').png().toBuffer();
  const profileChunk = parseImage(colorPng).fileChunks.find((chunk) => chunk.includes('iCCP'));
  const bytes = Buffer.concat(parseImage(grayPng).fileChunks.toSpliced(2, 0, profileChunk));

  expect(parseImage(bytes).embeddable.profileChunks).toBeUndefined();
});

test('a PNG with damaged image data is unreadable', () => {
  const bytes = Buffer.from(png);
  bytes[bytes.indexOf('IDAT') + 20] ^= 0xff;

  expect(() => parseImage(bytes)).toThrow(UNREADABLE);
});

test('an arithmetic-coded JPEG, which PDF readers cannot draw, is unreadable', () => {
  const bytes = Buffer.from(jpeg);
  bytes[bytes.indexOf(Buffer.of(0xff, 0xc0)) + 1] = 0xc9;

  expect(() => parseImage(bytes)).toThrow(UNREADABLE);
});

test('a JPEG with more pixels than a phone can decode exceeds the limit', () => {
  const sizeOffset = jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  const bytes = Buffer.from(jpeg).fill(0x7f, sizeOffset, sizeOffset + 4);

  expect(() => parseImage(bytes)).toThrow(expect.objectContaining({ code: 'limit_exceeded' }));
});
