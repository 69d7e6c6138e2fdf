import type { InputFile } from '@paperdesk/contracts';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Library } from '../library/library';
import type { ContentTableName, Row, Settings, TableName } from '../library/schema';
import { getSettings } from '../library/settings';
import { useServices } from './services';

/** Subscribes to the row `id`, or to the whole table if it is null. */
function useSnapshot<Snapshot>(
  tableName: TableName,
  id: string | null,
  getSnapshot: (library: Library) => Snapshot,
): Snapshot {
  const { library } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => library.store.addListener(tableName, id, listener),
    [library, tableName, id],
  );
  return useSyncExternalStore(subscribe, () => getSnapshot(library));
}

/** Renders again only when this row changes. Returns undefined if it does not exist. */
export function useRow<T extends TableName>(tableName: T, id: string): Row<T> | undefined {
  return useSnapshot(tableName, id, ({ store }) => store.getRow(tableName, id));
}

/** Unchanged rows keep their identity, so a memoized list item renders only if its row changed. */
export function useRows<T extends TableName>(tableName: T): readonly Row<T>[] {
  return useSnapshot(tableName, null, ({ store }) => store.getRows(tableName));
}

export function useDocumentRows<T extends ContentTableName>(
  tableName: T,
  documentId: string,
): readonly Row<T>[] {
  return useSnapshot(tableName, null, ({ store }) => store.getDocumentRows(tableName, documentId));
}

export function useSettings(): Settings {
  return useSnapshot('settings', null, getSettings);
}

/** Returns the document's current file for the engine, or null if it is locked or deleted. */
export function useInputFile(documentId: string): InputFile | null {
  const { passwords } = useServices().library;
  const { filePath, isProtected } = useRow('documents', documentId) ?? {};
  const password = useSyncExternalStore(passwords.addListener, () =>
    passwords.getPassword(documentId),
  );
  return useMemo(() => {
    if (filePath === undefined) return null;
    if (!isProtected) return { path: filePath };
    return password === undefined ? null : { path: filePath, password };
  }, [filePath, isProtected, password]);
}
