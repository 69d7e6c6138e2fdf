import {
  detectImageFormat,
  getErrorCode,
  IMAGE_HEADER_LENGTH,
  type ImageFormat,
} from '@paperdesk/contracts';

import type { PickedFile } from '../../platform/pickers';
import { awaitWrite, withNewFiles } from '../files';
import type { StagedFile } from '../importPdf';
import type { Library } from '../library';

export interface DetectedFile extends StagedFile {
  /** Detected by content. Null if the file is not an image. */
  imageFormat: ImageFormat | null;
  /** A camera shot is copied rather than moved, and gets a proposed crop. */
  isCameraShot?: boolean;
}

export async function detectFile({ platform }: Library, file: StagedFile): Promise<DetectedFile> {
  const header = await platform.fileSystem.readHeader(file.path, IMAGE_HEADER_LENGTH);
  return { ...file, imageFormat: detectImageFormat(header) };
}

/**
 * Moves `pickedFiles` into private storage and runs `action` on them. Afterwards it deletes every
 * file that `action` has not moved. An unavailable file among several gets a `stagingError`.
 */
export function withStagedFiles<Result>(
  library: Library,
  pickedFiles: readonly PickedFile[],
  action: (files: DetectedFile[]) => Promise<Result>,
): Promise<Result> {
  const { fileSystem } = library.platform;
  return withNewFiles(library, async (allocatePath) => {
    const files: DetectedFile[] = [];
    for (const { uri, name } of pickedFiles) {
      const path = allocatePath('temporary', 'bin');
      try {
        await awaitWrite(fileSystem.importFile(uri, path));
        files.push(await detectFile(library, { path, name }));
      } catch (error) {
        if (pickedFiles.length === 1 || getErrorCode(error) !== 'unavailable_file') throw error;
        files.push({ path, name, imageFormat: null, stagingError: error });
      }
    }
    return action(files);
  });
}
