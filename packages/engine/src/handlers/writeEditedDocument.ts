import type { InputFile } from '@paperdesk/contracts';
import { editDocument } from '@paperdesk/pdf/document/editDocument';

import type { RequestContext } from '../requestContext';

/** Writes `inputFile` with the additions of `edit` to `outputPath`. */
export async function writeEditedDocument(
  context: RequestContext,
  { inputFile, outputPath }: { inputFile: InputFile; outputPath: string },
  edit: Parameters<typeof editDocument>[1],
): Promise<{ sizeBytes: number }> {
  // An incremental update starts with the whole input, which the app copies during the read.
  // An encrypted file is rewritten instead.
  if (inputFile.password === undefined) context.prepareCopy(inputFile.path);
  const chunks = await editDocument(await context.openDocument(inputFile), edit);
  return { sizeBytes: await context.writeFile(outputPath, chunks) };
}
