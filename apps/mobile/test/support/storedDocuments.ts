import path from 'node:path';

import { DIRECTORIES } from '../../src/library/paths';

/** Returns the absolute paths of the documents' current files. */
export function listDocumentPaths(app) {
  return app
    .listStoredFiles()
    .filter((filePath) => filePath.startsWith(`${DIRECTORIES.documents}/`))
    .map((filePath) => path.join(app.documentDirectory, filePath));
}

/** Fails unless the library has exactly one document file. */
export function getDocumentPath(app) {
  const documentPaths = listDocumentPaths(app);
  expect(documentPaths).toHaveLength(1);
  return documentPaths[0];
}
