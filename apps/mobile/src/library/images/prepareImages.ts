import { AppError } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { throwIfAborted } from '../cancellation';
import { awaitWrite, discardFiles, requireFileSize, type AllocatePath } from '../files';
import type { Library } from '../library';
import { getSettings } from '../settings';
import type { DetectedFile } from './stagedFiles';

/** A JPEG, PNG or WebP file that the engine has decoded. The size is upright, in pixels. */
interface PreparedImage {
  path: string;
  previewPath: string;
  width: number;
  height: number;
}

export interface RejectedFile {
  name: string;
  error: unknown;
}

/** A JPEG takes up to about this many times the size of the HEIC that it was converted from. */
const JPEG_TO_HEIC_SIZE_RATIO = 5;

async function convertHeic(library: Library, heicPath: string, jpegPath: string): Promise<void> {
  const { fileSystem, imageConverter } = library.platform;
  try {
    await imageConverter.convertToJpeg(heicPath, jpegPath, getSettings(library).jpgQuality);
  } catch (cause) {
    // The converter decodes and writes in one call, so free space tells the two failures apart.
    const requiredBytes = JPEG_TO_HEIC_SIZE_RATIO * (await requireFileSize(library, heicPath));
    const isStorageFull = (await fileSystem.getFreeBytes()) < requiredBytes;
    const code = isStorageFull ? 'storage_full' : 'unreadable_image';
    throw new AppError(code, `convertToJpeg failed for heicPath ${heicPath}`, { cause });
  }
}

async function prepareImage(
  library: Library,
  { path: stagedPath, imageFormat }: DetectedFile,
  allocatePath: AllocatePath,
  signal: AbortSignal | undefined,
): Promise<PreparedImage> {
  if (imageFormat === null) throw new AppError('unreadable_image', `${stagedPath} is no image`);
  const path = allocatePath('drafts', imageFormat === 'heic' ? 'jpeg' : imageFormat);
  const previewPath = allocatePath('drafts', 'jpeg');
  try {
    if (imageFormat === 'heic') await convertHeic(library, stagedPath, path);
    else await awaitWrite(library.platform.fileSystem.moveFile(stagedPath, path));
    const params = { imagePath: path, outputPath: previewPath };
    const size = await library.engine.call('createImagePreview', params, { signal });
    return { path, previewPath, ...size };
  } catch (error) {
    await discardFiles(library, [path, previewPath]);
    throw error;
  }
}

/**
 * Turns `files` into images that `createFromImages` accepts. A file that fails is listed in
 * `rejectedFiles` and the others are kept, so only a cancellation rejects.
 */
export async function prepareImages(
  library: Library,
  files: readonly DetectedFile[],
  allocatePath: AllocatePath,
  { signal, onProgress }: CallOptions,
): Promise<{ images: PreparedImage[]; rejectedFiles: RejectedFile[] }> {
  const images: PreparedImage[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const [index, file] of files.entries()) {
    try {
      images.push(await prepareImage(library, file, allocatePath, signal));
    } catch (error) {
      rejectedFiles.push({ name: file.name, error });
    }
    throwIfAborted(signal);
    onProgress?.({ completedCount: index + 1, totalCount: files.length });
  }
  return { images, rejectedFiles };
}
