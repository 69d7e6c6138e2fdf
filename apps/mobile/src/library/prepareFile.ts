import { throwIfAborted } from './cancellation';
import type { AllocatePath } from './files';
import type { AnnotatedFile } from './flattenedFile';
import type { Library } from './library';
import type { DocumentRow } from './schema';
import { writeThumbnail } from './thumbnails';
import { verifyFile, type VerifiedFile } from './verifyFiles';

export type FileFields = Pick<
  DocumentRow,
  'filePath' | 'pageCount' | 'isPageCountUnknown' | 'sizeBytes' | 'isProtected' | 'thumbnailPath'
>;

export function getFileFields(file: VerifiedFile, thumbnailPath: string | null): FileFields {
  const { inputFile, pageCount, sizeBytes, needsPassword: isProtected } = file;
  return { filePath: inputFile.path, pageCount, sizeBytes, isProtected, thumbnailPath };
}

/**
 * Verifies a newly written PDF in PDFium and returns its row fields. It writes a thumbnail, unless
 * `file` has one.
 */
export async function prepareFile(
  library: Library,
  file: AnnotatedFile & { thumbnailPath?: string | null },
  allocatePath: AllocatePath,
  signal?: AbortSignal,
): Promise<FileFields> {
  const verifiedFile = await verifyFile(library, file, { signal });
  const thumbnailPath =
    file.thumbnailPath ?? (await writeThumbnail(library, verifiedFile, allocatePath, { signal }));
  throwIfAborted(signal);
  return getFileFields(verifiedFile, thumbnailPath);
}
