import { Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { removeHiddenContent } from '../hiddenContent';
import { formatCropName, hasInsets, readBlipCrop, readInsets, readVmlCrop } from './crop';
import { findAncestor, findElement, getAttribute, getLocalName } from './xmlElements';

const DRAWING_NAMESPACE = 'http://schemas.openxmlformats.org/drawingml/2006/main';
const WORD_SHAPE_NAMESPACE = 'http://schemas.microsoft.com/office/word/2010/wordprocessingShape';
const OFFICE_NAMESPACE = 'urn:schemas-microsoft-com:office:office';
const DRAWING_PROPERTIES_PATH = '../../../docPr';
const ELLIPSE_PRESETS = ['ellipse', 'flowChartConnector'];
/** Declaring a usual prefix, such as `a`, could shadow another binding of it in the document. */
const PREFIX = 'paperdesk';

export interface PartContext {
  isWordPart: boolean;
  /** True if LibreOffice would discard the crop of some image in the document. */
  hasUnsizedImages: boolean;
  hiddenStyleIds: readonly string[];
}

function setShapeName(shape: Element, name: string): void {
  if (getLocalName(shape) === 'wsp' && !findElement(shape, 'cNvPr')) {
    DomUtils.prependChild(shape, new Element('cNvPr', { xmlns: WORD_SHAPE_NAMESPACE }));
  }
  for (const path of ['cNvPr', 'nvPicPr/cNvPr', 'nvSpPr/cNvPr', DRAWING_PROPERTIES_PATH]) {
    const properties = findElement(shape, path);
    if (properties) properties.attribs.name = name;
  }
}

function getGeometry(shape: Element): string {
  if (findElement(shape, 'spPr/custGeom')) return 'custom';
  return findElement(shape, 'spPr/prstGeom')?.attribs.prst ?? 'rect';
}

function isStretchedOverEllipse(shape: Element, blipFill: Element): boolean {
  return ELLIPSE_PRESETS.includes(getGeometry(shape)) && !findElement(blipFill, 'tile');
}

function moveFillCropToName(shape: Element, blipFill: Element): void {
  const crop = readBlipCrop(blipFill);
  const { rotWithShape = '1' } = blipFill.attribs;
  const rotatesWithShape = ['1', 'true'].includes(rotWithShape) && !findElement(blipFill, 'tile');
  setShapeName(
    shape,
    formatCropName(crop, rotatesWithShape, isStretchedOverEllipse(shape, blipFill)),
  );
  for (const path of ['srcRect', 'stretch/fillRect']) {
    const rect = findElement(blipFill, path);
    if (rect) rect.attribs = {};
  }
}

/** LibreOffice applies only an `a:fillRect`, and only if it leaves no margin. */
function rewriteShape(shape: Element, { hasUnsizedImages }: PartContext): boolean {
  const blipFill = findElement(shape, 'spPr/blipFill');
  if (!blipFill) return false;
  const crop = readBlipCrop(blipFill);
  const isCropIgnored =
    isStretchedOverEllipse(shape, blipFill) ||
    hasInsets(readInsets(blipFill, 'srcRect')) ||
    crop.some((inset) => inset < 0) ||
    (hasUnsizedImages && hasInsets(crop));
  if (isCropIgnored) moveFillCropToName(shape, blipFill);
  return isCropIgnored;
}

function convertToShapeFill(blipFill: Element, shapeProperties: Element): void {
  blipFill.name = `${PREFIX}:blipFill`;
  Object.assign(blipFill.attribs, { [`xmlns:${PREFIX}`]: DRAWING_NAMESPACE, rotWithShape: '1' });
  if (!findElement(blipFill, 'stretch')) {
    DomUtils.appendChild(blipFill, new Element(`${PREFIX}:stretch`, {}));
  }
  DomUtils.appendChild(shapeProperties, blipFill);
}

function rewritePicture(picture: Element, { isWordPart, hasUnsizedImages }: PartContext): boolean {
  const blipFill = findElement(picture, 'blipFill');
  const shapeProperties = findElement(picture, 'spPr');
  if (!blipFill || !shapeProperties) return false;
  if (getGeometry(picture) !== 'rect') {
    // LibreOffice loses the image of such a picture, but keeps that of a filled shape.
    const isWordShape = isWordPart && !findAncestor(picture, 'lockedCanvas');
    picture.name = isWordShape ? `${PREFIX}:wsp` : picture.name.replace(/pic$/, 'sp');
    picture.attribs[`xmlns:${PREFIX}`] = WORD_SHAPE_NAMESPACE;
    convertToShapeFill(blipFill, shapeProperties);
    moveFillCropToName(picture, blipFill);
    return true;
  }
  const crop = readBlipCrop(blipFill);
  if (!hasUnsizedImages || !hasInsets(crop)) return false;
  const name = formatCropName(crop);
  setShapeName(picture, name);
  // See RestoreCropName in NamedCrops.bas.
  const properties = findElement(picture, DRAWING_PROPERTIES_PATH)?.attribs;
  if (properties) properties.title = `${name}/${properties.title ?? ''}`;
  return true;
}

function rewriteVmlImage(imageData: Element, { hasUnsizedImages }: PartContext): boolean {
  const shape = findElement(imageData, '..');
  const oleObject = findElement(imageData, '../../OLEObject');
  const crop = readVmlCrop(imageData);
  if (!shape || !hasInsets(crop) || !(hasUnsizedImages || oleObject)) return false;
  // An embedded object cannot be cropped, and only its image is printed.
  if (oleObject) DomUtils.removeElement(oleObject);
  // `id` is imported as the name only if `o:spid` is present.
  shape.attribs[`xmlns:${PREFIX}`] = OFFICE_NAMESPACE;
  if (getAttribute(shape, 'spid') === undefined)
    shape.attribs[`${PREFIX}:spid`] = shape.attribs.id ?? '';
  shape.attribs.id = formatCropName(crop);
  return true;
}

/** LibreOffice reads only the PNG fallback of an SVG, which is optional. */
function rewriteSvgBlip(svgBlip: Element): boolean {
  const blip = findElement(svgBlip, '../../..');
  if (!blip || getAttribute(blip, 'embed') !== undefined) return false;
  Object.assign(blip.attribs, svgBlip.attribs);
  return true;
}

/** Rewrites `element` if LibreOffice would import it incorrectly. Returns true if it did. */
export function rewriteElement(element: Element, context: PartContext): boolean {
  switch (getLocalName(element)) {
    case 'pic':
      return rewritePicture(element, context);
    case 'wsp':
    case 'sp':
      return rewriteShape(element, context);
    case 'imagedata':
      return rewriteVmlImage(element, context);
    case 'svgBlip':
      return rewriteSvgBlip(element);
    default:
      return removeHiddenContent(element, context.hiddenStyleIds);
  }
}
