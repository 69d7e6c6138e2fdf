import { AppError } from '@paperdesk/contracts';
import { parseImage } from '@paperdesk/pdf/images/parseImage';
import type { SourceImage } from '@paperdesk/pdf/images/sourceImage';

import type { RequestContext } from '../requestContext';

/** A file read has the latency of a bridge round trip, which concurrent reads hide. */
const READ_AHEAD_COUNT = 3;

/** `path` identifies the image in error messages. */
export interface ImageFile extends SourceImage {
  path: string;
}

export async function readImage(path: string, context: RequestContext): Promise<ImageFile> {
  const bytes = await context.readFile(path);
  try {
    return { ...parseImage(bytes), path };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new AppError(error.code, `${path}: ${error.message}`, { cause: error });
  }
}

/** Yields each of `items` in order, with the image at its `path`. */
export async function* readImages<Item extends { path: string }>(
  items: readonly Item[],
  context: RequestContext,
): AsyncGenerator<Item & ImageFile> {
  const pendingReads: Promise<Item & ImageFile>[] = [];
  for (const item of items) {
    const read = readImage(item.path, context).then((image) => ({ ...item, ...image }));
    // A rejection is rethrown when the read is yielded.
    read.catch(() => undefined);
    pendingReads.push(read);
    yield* pendingReads.splice(0, pendingReads.length - READ_AHEAD_COUNT);
  }
  yield* pendingReads;
}
