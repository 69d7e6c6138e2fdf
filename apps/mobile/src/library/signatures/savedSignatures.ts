import { AppError, MAX_SIGNATURE_COUNT } from '@paperdesk/contracts';

import { commitChanges } from '../commitChanges';
import { awaitWrite, withNewFiles } from '../files';
import type { Library } from '../library';
import { deleteRow, putRow } from '../rowChanges';
import type { SignatureRow } from '../schema';

interface NewSignature extends Pick<SignatureRow, 'svgPath' | 'color'> {
  pngBase64: string;
}

export function canSaveSignature({ store }: Library): boolean {
  return store.getRows('signatures').length < MAX_SIGNATURE_COUNT;
}

/** Returns the new row's id. Throws `signature_limit` or `storage_full`, and then stores nothing. */
export function saveSignature(
  library: Library,
  { svgPath, color, pngBase64 }: NewSignature,
): Promise<string> {
  return withNewFiles(library, async (allocatePath) => {
    const id = library.platform.generateUuid();
    const pngPath = allocatePath('signatures', 'png');
    await awaitWrite(library.platform.fileSystem.writeFile(pngPath, pngBase64, 'base64'));
    await commitChanges(library, () => {
      if (!canSaveSignature(library)) {
        throw new AppError('signature_limit', `signature count is already ${MAX_SIGNATURE_COUNT}`);
      }
      const createdAt = new Date().toISOString();
      return [putRow('signatures', { id, svgPath, pngPath, color, createdAt })];
    });
    return id;
  });
}

/** Deletes the row and its PNG. Documents that were signed with it do not change. */
export function deleteSignature(library: Library, signatureId: string): Promise<void> {
  return commitChanges(library, () => [deleteRow('signatures', signatureId)]);
}
