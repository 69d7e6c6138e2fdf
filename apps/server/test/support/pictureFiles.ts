import { strFromU8, unzipSync, zipSync } from 'fflate';

import { createDocx, createXlsx, formatRelationships, WORD_NAMESPACES } from './officeFiles';

const EMU_PER_INCH = 914_400;
const DRAWING_ML = 'http://schemas.openxmlformats.org/drawingml/2006';
const WORD_GROUP = 'http://schemas.microsoft.com/office/word/2010/wordprocessingGroup';
const WORD_SHAPE = 'http://schemas.microsoft.com/office/word/2010/wordprocessingShape';
const NAMESPACES = `xmlns:a="${DRAWING_ML}/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"`;

/** The content of an image part, optionally with the extension of its name. */
type Image = Buffer | { content: Buffer; extension: string };

interface PictureOptions {
  sideInches?: number;
  /** The attributes of `a:xfrm`. */
  transform?: string;
  /** The attributes l, t, r and b of `a:srcRect`, in thousandths of a percent. */
  crop?: string;
  /** The attributes of `a:fillRect`, in thousandths of a percent of the shape's size. */
  fillInsets?: string;
  /** The preset of `a:prstGeom`. */
  geometry?: string;
  blipXml?: string;
  isShapeFill?: boolean;
  isFloating?: boolean;
  isGrouped?: boolean;
}

function formatSize({ sideInches = 2 }: PictureOptions) {
  return `cx="${sideInches * EMU_PER_INCH}" cy="${sideInches * EMU_PER_INCH}"`;
}

function formatPicture(namespace: string, options: PictureOptions) {
  const { transform = '', crop = '', fillInsets = '', geometry = 'rect' } = options;
  const { blipXml = '<a:blip r:embed="rId1"/>' } = options;
  const fill = `${blipXml}<a:srcRect ${crop}/><a:stretch><a:fillRect ${fillInsets}/></a:stretch>`;
  const outline = `<a:xfrm ${transform}><a:off x="0" y="0"/><a:ext ${formatSize(options)}/></a:xfrm><a:prstGeom prst="${geometry}"><a:avLst/></a:prstGeom>`;
  if (!options.isShapeFill) {
    return `<pic xmlns="${DRAWING_ML}/${namespace}"><nvPicPr><cNvPr id="2" name="Picture"/><cNvPicPr/></nvPicPr><blipFill>${fill}</blipFill><spPr>${outline}</spPr></pic>`;
  }
  const properties = `<spPr>${outline}<a:blipFill>${fill}</a:blipFill></spPr>`;
  return namespace === 'picture'
    ? `<wsp xmlns="${WORD_SHAPE}"><cNvSpPr/>${properties}<bodyPr/></wsp>`
    : `<sp><nvSpPr><cNvPr id="2" name="Shape"/><cNvSpPr/></nvSpPr>${properties}</sp>`;
}

function formatGroupProperties(options: PictureOptions) {
  const size = formatSize(options);
  return `<grpSpPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/><a:chOff x="0" y="0"/><a:chExt ${size}/></a:xfrm></grpSpPr>`;
}

export function formatPictureParagraph(options: PictureOptions = {}) {
  const picture = formatPicture('picture', options);
  const graphicData = options.isGrouped
    ? `<a:graphicData uri="${WORD_GROUP}"><wgp xmlns="${WORD_GROUP}"><cNvGrpSpPr/>${formatGroupProperties(options)}${picture}</wgp></a:graphicData>`
    : `<a:graphicData uri="${options.isShapeFill ? WORD_SHAPE : `${DRAWING_ML}/picture`}">${picture}</a:graphicData>`;
  const namespaces = `xmlns="${DRAWING_ML}/wordprocessingDrawing" ${NAMESPACES}`;
  const extent = `<extent ${formatSize(options)}/>`;
  const graphic = `<docPr id="1" name="Drawing"/><a:graphic>${graphicData}</a:graphic>`;
  const offset = `relativeFrom="page"><posOffset>${EMU_PER_INCH}</posOffset>`;
  const drawing = options.isFloating
    ? `<anchor ${namespaces}><positionH ${offset}</positionH><positionV ${offset}</positionV>${extent}<wrapNone/>${graphic}</anchor>`
    : `<inline ${namespaces}>${extent}${graphic}</inline>`;
  return `<w:p><w:r><w:drawing>${drawing}</w:drawing></w:r></w:p>`;
}

export function addParts(archive: Buffer, parts: Record<string, string | Uint8Array>) {
  const entries = Object.entries(parts).map(([name, content]) => [name, Buffer.from(content)]);
  return zipSync({ ...unzipSync(archive), ...Object.fromEntries(entries) });
}

export async function editPart(
  file: File,
  partName: string,
  editXml: (xml: string) => string | Buffer,
) {
  const archive = Buffer.from(await file.arrayBuffer());
  const xml = strFromU8(unzipSync(archive)[partName]);
  return new File([addParts(archive, { [partName]: editXml(xml) })], file.name);
}

function getImagePart(image: Image): [name: string, content: Buffer] {
  return Buffer.isBuffer(image) ? ['image', image] : [`image.${image.extension}`, image.content];
}

/** Each `formatPictureParagraph` in `bodyXml` and `headerXml` shows `image`. */
export function createPictureDocx(image: Image, bodyXml: string, headerXml = '<w:p/>') {
  const [imageName, content] = getImagePart(image);
  const section = '<w:sectPr><w:headerReference w:type="default" r:id="rId2"/></w:sectPr>';
  const docx = createDocx(bodyXml + section, [
    ['image', imageName],
    ['header', 'header.xml'],
  ]);
  const parts = {
    [`word/${imageName}`]: content,
    'word/header.xml': `<w:hdr ${WORD_NAMESPACES}>${headerXml}</w:hdr>`,
    'word/_rels/header.xml.rels': formatRelationships([['image', imageName]]),
  };
  return new File([addParts(docx, parts)], 'picture.docx');
}

export function createPictureXlsx(image: Image, options: PictureOptions) {
  const [imageName, content] = getImagePart(image);
  const picture = formatPicture('spreadsheetDrawing', options);
  const shape = options.isGrouped
    ? `<grpSp>${formatGroupProperties(options)}${picture}</grpSp>`
    : picture;
  const cell = '<from><col>1</col><colOff>0</colOff><row>3</row><rowOff>0</rowOff></from>';
  const xlsx = createXlsx([{ rows: [['Total']], xmlAfterRows: '<drawing r:id="rId1"/>' }]);
  const parts = {
    [`xl/${imageName}`]: content,
    'xl/drawing.xml': `<wsDr xmlns="${DRAWING_ML}/spreadsheetDrawing" ${NAMESPACES}><oneCellAnchor>${cell}<ext ${formatSize(options)}/>${shape}<clientData/></oneCellAnchor></wsDr>`,
    'xl/_rels/drawing.xml.rels': formatRelationships([['image', imageName]]),
    'xl/_rels/sheet0.xml.rels': formatRelationships([['drawing', 'drawing.xml']]),
  };
  return new File([addParts(xlsx, parts)], 'picture.xlsx');
}

/** Excel stores the picture of an embedded object in a VML drawing. */
export function createVmlPictureXlsx(image: Image, cropAttributes: string) {
  const [imageName, content] = getImagePart(image);
  const urn = 'urn:schemas-microsoft-com';
  const anchor =
    '<x:ClientData ObjectType="Pict"><x:Anchor>1, 0, 1, 0, 4, 0, 11, 0</x:Anchor></x:ClientData>';
  const xlsx = createXlsx([{ rows: [['Total']], xmlAfterRows: '<legacyDrawing r:id="rId1"/>' }]);
  const parts = {
    [`xl/${imageName}`]: content,
    'xl/drawing.vml': `<xml xmlns:v="${urn}:vml" xmlns:o="${urn}:office:office" xmlns:x="${urn}:office:excel"><v:shape id="_x0000_s1025" type="#_x0000_t75"><v:imagedata o:relid="rId1" ${cropAttributes}/>${anchor}</v:shape></xml>`,
    'xl/_rels/drawing.vml.rels': formatRelationships([['image', imageName]]),
    'xl/_rels/sheet0.xml.rels': formatRelationships([['vmlDrawing', 'drawing.vml']]),
  };
  return new File([addParts(xlsx, parts)], 'picture.xlsx');
}

/** Returns a square EMF picture with one word in each half. Each word has 6 characters. */
export function createMetafile(upperWord: string, lowerWord: string) {
  const encodeIntegers = (...values: number[]) => Buffer.from(Int32Array.from(values).buffer);
  const bounds = [0, 0, 200, 200];
  // The records are those of [MS-EMF] 2.3.4.2 (header), 2.3.5.8 (text) and 2.3.4.1 (end).
  const encodeText = (word: string, y: number) => [
    encodeIntegers(84, 88, ...bounds, 1, 0, 0, 50, y, word.length, 76, 0, ...bounds, 0),
    Buffer.from(word, 'utf16le'),
  ];
  return Buffer.concat([
    encodeIntegers(1, 88, ...bounds, 0, 0, 5000, 5000),
    Buffer.from(' EMF'),
    encodeIntegers(0x10000, 284, 4, 1, 0, 0, 0, 200, 200, 50, 50),
    ...encodeText(upperWord, 60),
    ...encodeText(lowerWord, 160),
    encodeIntegers(14, 20, 0, 16, 20),
  ]);
}
