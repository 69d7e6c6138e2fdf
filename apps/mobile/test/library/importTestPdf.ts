import { cp } from 'node:fs/promises';
import path from 'node:path';

import { importPdf } from '../../src/library/importPdf';
import type { Library } from '../../src/library/library';
import { generateFilePath } from '../../src/library/paths';

export interface TestPdf {
  sourcePath: string;
  name?: string;
  password?: string;
}

/** Imports a copy of the PDF at the absolute `sourcePath`. A protected document is locked. */
export async function importTestPdf(library: Library, documentDirectory: string, pdf: TestPdf) {
  const { sourcePath, name = path.basename(sourcePath), password = null } = pdf;
  const stagedPath = generateFilePath(library, 'temporary', 'pdf');
  await cp(sourcePath, path.join(documentDirectory, stagedPath), { dereference: true });
  return importPdf(library, { path: stagedPath, name }, { requestPassword: async () => password });
}
