import { AppError } from '@paperdesk/contracts';

import { type Crop, FIXED_POINT_ONE, FULL_LENGTH, hasInsets } from './crop';
import { findGroup, listPictures, type RtfGroup, type RtfPicture } from './rtfGroups';

/** Avoids parsing a document without a crop or hidden text. */
const CANDIDATE_PATTERN = /(\\piccrop[lrtb]|cropFrom\w{3,6}\s*\}\s*\{\s*\\sv\s+)0*[1-9]|\\v1?\b/;
/** LibreOffice skips the copies for older readers. Word also stores bullets that no list uses. */
const IGNORED_WORDS = ['nonshppict', 'shprslt', 'listpicture'];
/** Image data that is not hexadecimal or has no file header. */
const UNSUPPORTED_WORDS = ['bin', 'dibitmap', 'wbitmap'];
/** Gives the whole image a side of 1,000 SVG pixels. */
const SVG_SCALE = 0.01;

function getValue(group: RtfGroup, name: string): number {
  return group.values.get(name) ?? 0;
}

function readShapeCrop(shape: RtfGroup): Crop {
  const readSide = (side: string): number =>
    (getValue(shape, `cropFrom${side}`) / FIXED_POINT_ONE) * FULL_LENGTH;
  return [readSide('Left'), readSide('Right'), readSide('Top'), readSide('Bottom')];
}

/** An inset is infinite if the picture has no goal size, to which its twips refer. */
function readPictureCrop(picture: RtfGroup): Crop {
  const readSide = (side: string, axis: string): number =>
    (getValue(picture, `piccrop${side}`) / getValue(picture, `pic${axis}goal`) || 0) * FULL_LENGTH;
  return [readSide('l', 'w'), readSide('r', 'w'), readSide('t', 'h'), readSide('b', 'h')];
}

function formatSvg(image: Buffer, [left, right, top, bottom]: Crop): string {
  const width = (FULL_LENGTH - left - right) * SVG_SCALE;
  const height = (FULL_LENGTH - top - bottom) * SVG_SCALE;
  if (![width, height].every((length) => length > 0 && Number.isFinite(length))) {
    throw new AppError('unsupported', `RTF crop leaves width ${width} and height ${height}`);
  }
  const viewBox = [left * SVG_SCALE, top * SVG_SCALE, width, height].join(' ');
  const side = FULL_LENGTH * SVG_SCALE;
  // LibreOffice detects the image's format by content, whatever its media type.
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}" height="${height}" viewBox="${viewBox}"><image width="${side}" height="${side}" preserveAspectRatio="none" xlink:href="data:image/png;base64,${image.toString('base64')}"/></svg>`;
}

/** The control words override the earlier ones of `picture`. */
function formatPictureData(picture: RtfGroup, svg: string): string {
  const getTwips = (name: string): number => getValue(picture, `pic${name}`);
  const width = getTwips('wgoal') - getTwips('cropl') - getTwips('cropr');
  const height = getTwips('hgoal') - getTwips('cropt') - getTwips('cropb');
  return String.raw`\piccropl0\piccropr0\piccropt0\piccropb0\picwgoal${width}\pichgoal${height}\wmetafile0\pngblip ${Buffer.from(svg).toString('hex')}`;
}

/** Reduces the last `\object` in `rtf` to its `\result`, because the macro cannot crop an object. */
function unwrapLastObject(rtf: string): string {
  const start = rtf.lastIndexOf('\\object');
  if (start === -1) return rtf;
  return rtf.slice(0, start) + rtf.slice(start).replace(/^.*?\\result ?/s, '{');
}

/** Returns the replacement for the picture's data, or null if it needs none. */
function rewritePictureData(rtf: string, { picture, ancestors }: RtfPicture): string | null {
  const hexData = rtf.slice(picture.textStart, picture.textEnd).replace(/\s+/g, '');
  const shape = findGroup(ancestors, ['shp']);
  if (picture.isHidden && !shape && hexData !== '') return '';
  const crop = [readShapeCrop(shape ?? picture), readPictureCrop(picture)].find(hasInsets);
  if (!crop?.some((inset) => inset > 0)) return null;
  if (findGroup([picture], UNSUPPORTED_WORDS)) {
    throw new AppError('unsupported', 'RTF crops binary data or a bitmap without a file header');
  }
  // Word reserves the space of an inline shape with a cropped picture that has no data.
  if (hexData === '') return null;
  return formatPictureData(picture, formatSvg(Buffer.from(hexData, 'hex'), crop));
}

/**
 * LibreOffice ignores every crop in RTF, and imports no picture name. Replaces each cropped image
 * with an SVG that clips it, for the macro to rasterize. Throws `unsupported` where it cannot.
 * Also removes the inline images in hidden text, which LibreOffice would print.
 */
export function rewriteRtfPictures(rtf: string): string {
  if (!CANDIDATE_PATTERN.test(rtf)) return rtf;
  let rewrittenRtf = '';
  let offset = 0;
  for (const { picture, ancestors } of listPictures(rtf)) {
    if (findGroup(ancestors, IGNORED_WORDS)) continue;
    const data = rewritePictureData(rtf, { picture, ancestors });
    if (data === null) continue;
    const prefix = rtf.slice(offset, picture.textStart);
    rewrittenRtf += (findGroup(ancestors, ['object']) ? unwrapLastObject(prefix) : prefix) + data;
    offset = picture.textEnd;
  }
  return rewrittenRtf + rtf.slice(offset);
}
