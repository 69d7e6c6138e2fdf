import type { EngineClient } from '../engine/engineClient';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import type { FormValueStore } from './forms/formValueStore';
import type { KeyedQueue } from './keyedQueue';
import type { PasswordStore } from './passwordStore';
import type { RowChange } from './rowChanges';
import type { LibraryStore } from './store';

/** The state that every library operation takes as its first argument. */
export interface Library {
  platform: Platform;
  engine: EngineClient;
  /** Only `commitChanges` writes to it. */
  database: Database;
  store: LibraryStore;
  passwords: PasswordStore;
  formValues: FormValueStore;
  /** Serializes the operations on a document, with its id as the key. */
  queue: KeyedQueue;
  /** The changes of a transaction that reported failure, until its outcome has been read back. */
  unconfirmedChanges: readonly RowChange[];
}
