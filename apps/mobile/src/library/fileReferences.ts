import type { Row, TableName } from './schema';

const pathGetters: { [T in TableName]?: (row: Row<T>) => readonly string[] } = {
  documents: ({ filePath, thumbnailPath }) =>
    thumbnailPath === null ? [filePath] : [filePath, thumbnailPath],
  signatures: ({ pngPath }) => [pngPath],
  versions: ({ filePath }) => [filePath],
  drafts: ({ filePaths }) => filePaths,
};

/** Returns the paths of the files that `row` owns. No two rows own the same file. */
export function getReferencedPaths<T extends TableName>(
  tableName: T,
  row: Row<T> | null | undefined,
): readonly string[] {
  const getPaths = pathGetters[tableName];
  return row && getPaths ? getPaths(row) : [];
}
