import type { Library } from './library';
import { getBaseName } from './paths';
import { TABLE_NAMES, type Row, type TableName } from './schema';
import type { LibraryStore } from './store';

const pathGetters: { [T in TableName]?: (row: Row<T>) => readonly string[] } = {
  documents: ({ filePath, thumbnailPath, fallbackFile }) =>
    [filePath, thumbnailPath, fallbackFile?.filePath].filter((path) => typeof path === 'string'),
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

export function listReferencedPaths(store: LibraryStore): string[] {
  return TABLE_NAMES.flatMap((tableName) =>
    store.getRows(tableName).flatMap((row) => getReferencedPaths(tableName, row)),
  );
}

/** Returns the base names of the files that a row in the database owns, or may own. */
export function getReferencedNames({ store, unconfirmedChanges }: Library): Set<string> {
  const paths = [
    ...listReferencedPaths(store),
    ...unconfirmedChanges.flatMap(({ tableName, row }) => getReferencedPaths(tableName, row)),
  ];
  return new Set(paths.map(getBaseName));
}
