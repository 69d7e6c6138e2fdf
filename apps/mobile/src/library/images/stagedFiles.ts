import { detectImageFormat, IMAGE_HEADER_LENGTH, type ImageFormat } from '@paperdesk/contracts';

import type { PickedFile } from '../../platform/pickers';
import { awaitWrite, withNewFiles } from '../files';
import type { StagedFile } from '../importPdf';
import type { Library } from '../library';

export interface DetectedFile extends StagedFile {
  /** Detected by content. Null if the file is not an image. */
  imageFormat: ImageFormat | null;
}

/**
 * Moves `pickedFiles` into private storage and runs `action` on them. Afterwards it deletes every
 * file that `action` has not moved.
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
      await awaitWrite(fileSystem.importFile(uri, path));
      const header = await fileSystem.readHeader(path, IMAGE_HEADER_LENGTH);
      files.push({ path, name, imageFormat: detectImageFormat(header) });
    }
    return action(files);
  });
}
