import {
  concatTransformationMatrix,
  drawObject,
  PDFContext,
  PDFHexString,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  type PDFDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { multiplyMatrices, type ImagePageLayout, type Matrix } from '@paperdesk/geometry';

import { ChunkedStream } from '../document/chunkedStream';
import { FileWriter } from '../document/fileWriter';
import { createTrailer } from '../document/trailer';
import type { Orientation } from './orientation';
import type { EmbeddableImage } from './sourceImage';

export interface ImagePage {
  image: EmbeddableImage;
  orientation: Orientation;
  layout: ImagePageLayout;
}

interface ObjectOutput {
  context: PDFContext;
  /** Writes an indirect object without retaining it. */
  writeObject(object: PDFObject): PDFRef;
}

const DEVICE_COLOR_SPACES = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };

/** Acrobat crops a page at this many units (ISO 32000-1, C.2), so a panorama needs /UserUnit. */
const MAX_PAGE_UNITS = 14_400;

function writeColorSpace(output: ObjectOutput, image: EmbeddableImage): PDFObject {
  const { context } = output;
  const { componentCount, profileChunks, palette } = image;
  let colorSpace: PDFObject = PDFName.of(DEVICE_COLOR_SPACES[componentCount]);
  if (profileChunks) {
    const dictionary: PDFDict = context.obj({ N: componentCount, Alternate: colorSpace });
    const profileRef = output.writeObject(new ChunkedStream(dictionary, profileChunks));
    colorSpace = context.obj(['ICCBased', profileRef]);
  }
  if (palette === undefined) return colorSpace;
  const maxIndex = Math.floor(palette.length / 3) - 1;
  return context.obj(['Indexed', colorSpace, maxIndex, PDFHexString.fromBytes(palette)]);
}

export function writeImage(output: ObjectOutput, image: EmbeddableImage): PDFRef {
  const { width, height, bitsPerComponent, componentCount } = image;
  const pngFilter = {
    Filter: 'FlateDecode',
    DecodeParms: {
      Predictor: 15,
      Colors: image.palette ? 1 : componentCount,
      BitsPerComponent: bitsPerComponent,
      Columns: width,
    },
  };
  const dictionary = output.context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: bitsPerComponent,
    ColorSpace: writeColorSpace(output, image),
    Decode: image.isInvertedCmyk ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
    ...(image.compression === 'png' ? pngFilter : { Filter: 'DCTDecode' }),
  });
  return output.writeObject(new ChunkedStream(dictionary, image.chunks));
}

function writePage(output: ObjectOutput, page: ImagePage, pageTreeRef: PDFRef): PDFRef {
  const { context } = output;
  const { width, height, imageRect } = page.layout;
  const userUnit = Math.ceil(Math.max(width, height) / MAX_PAGE_UNITS);
  const transforms: Matrix[] = [
    page.orientation,
    [imageRect.width, 0, 0, imageRect.height, imageRect.x, imageRect.y],
    [1 / userUnit, 0, 0, 1 / userUnit, 0, 0],
  ];
  const operators = [
    pushGraphicsState(),
    concatTransformationMatrix(...transforms.reduce(multiplyMatrices)),
    drawObject('Image'),
    popGraphicsState(),
  ];
  return output.writeObject(
    context.obj({
      Type: 'Page',
      Parent: pageTreeRef,
      MediaBox: [0, 0, width / userUnit, height / userUnit],
      UserUnit: userUnit > 1 ? userUnit : undefined,
      Resources: { XObject: { Image: writeImage(output, page.image) } },
      Contents: output.writeObject(context.stream(operators.join('\n'))),
    }),
  );
}

/** Yields a PDF with one page for each of `pages`. Each is written before the next is requested. */
export async function* serializeImagePages(
  pages: AsyncIterable<ImagePage>,
): AsyncGenerator<Uint8Array> {
  const context = PDFContext.create();
  const writer = new FileWriter(0);
  function writeObject(object: PDFObject): PDFRef {
    const ref = context.nextRef();
    writer.writeObject(ref, object);
    return ref;
  }

  writer.writeText(`${context.header.toString()}\n`);
  const pageTreeRef = context.nextRef();
  const pageRefs: PDFRef[] = [];
  for await (const page of pages) {
    pageRefs.push(writePage({ context, writeObject }, page, pageTreeRef));
    yield* writer.takeChunks();
  }

  const pageTree = context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
  writer.writeObject(pageTreeRef, pageTree);
  context.trailerInfo.Root = writeObject(context.obj({ Type: 'Catalog', Pages: pageTreeRef }));
  writer.writeCrossReference('table', createTrailer(context), context.largestObjectNumber + 1);
  yield* writer.takeChunks();
}
