import { AppError, type ScanSettings } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { throwIfAborted } from '../cancellation';
import { awaitWrite, discardFiles, requireFileSize, type AllocatePath } from '../files';
import type { Library } from '../library';
import { getSettings } from '../settings';
import type { DraftImage } from './imageDraft';
import type { DetectedFile } from './stagedFiles';

/** A JPEG, PNG or WebP file that the engine has decoded. */
type PreparedImage = Omit<DraftImage, 'rotationDegrees'>;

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

/** A failed detection proposes the whole image, because it must not cost the user the shot. */
async function proposeScan(
  { engine }: Library,
  imagePath: string,
  signal: AbortSignal | undefined,
): Promise<ScanSettings> {
  const result = await engine.call('detectCorners', { imagePath }, { signal }).catch(() => null);
  return { corners: result?.corners ?? null, filter: 'original' };
}

async function prepareImage(
  library: Library,
  { path: stagedPath, imageFormat, isCameraShot, stagingError }: DetectedFile,
  allocatePath: AllocatePath,
  signal: AbortSignal | undefined,
): Promise<PreparedImage> {
  if (stagingError !== undefined) throw stagingError;
  if (imageFormat === null) throw new AppError('unreadable_image', `${stagedPath} is no image`);
  const path = allocatePath('drafts', imageFormat === 'heic' ? 'jpeg' : imageFormat);
  const previewPath = allocatePath('drafts', 'jpeg');
  const { fileSystem } = library.platform;
  try {
    if (imageFormat === 'heic') await convertHeic(library, stagedPath, path);
    else if (isCameraShot) await awaitWrite(fileSystem.copyFile(stagedPath, path));
    else await awaitWrite(fileSystem.moveFile(stagedPath, path));
    const scan = isCameraShot ? await proposeScan(library, path, signal) : undefined;
    const params = { imagePath: path, scan, outputPath: previewPath };
    const size = await library.engine.call('createImagePreview', params, { signal });
    return { path, previewPath, ...size, ...(isCameraShot && { scan, shotPath: stagedPath }) };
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
  // The engine bounds the memory of two concurrent images; the HEIC converter does not.
  const batchSize = files.some(({ imageFormat }) => imageFormat === 'heic') ? 1 : 2;
  for (let startIndex = 0; startIndex < files.length; startIndex += batchSize) {
    const batch = files.slice(startIndex, startIndex + batchSize);
    const preparations = batch.map((file) =>
      prepareImage(library, file, allocatePath, signal).catch((error: unknown) => ({
        name: file.name,
        error,
      })),
    );
    for (const result of await Promise.all(preparations)) {
      if ('error' in result) rejectedFiles.push(result);
      else images.push(result);
      throwIfAborted(signal);
      const completedCount = images.length + rejectedFiles.length;
      onProgress?.({ completedCount, totalCount: files.length });
    }
  }
  return { images, rejectedFiles };
}
