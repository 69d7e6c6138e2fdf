import { AppError } from '@paperdesk/contracts';

import type { EngineClient } from '../engine/engineClient';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import { cleanUpStorage } from './cleanUpStorage';
import { awaitWrite } from './files';
import { FormValueStore } from './forms/formValueStore';
import { KeyedQueue } from './keyedQueue';
import type { Library } from './library';
import { PasswordStore } from './passwordStore';
import { DATABASE_PATH, DIRECTORIES } from './paths';
import { putRow } from './rowChanges';
import { SCHEMA_VERSION } from './schema';
import { createDefaultSettings } from './settings';
import {
  configureConnection,
  createTables,
  readRows,
  readSchemaVersion,
  runTransaction,
  writeRows,
} from './sqlTables';
import { LibraryStore } from './store';

/** Throws if files exist that a new, empty database would leave unreferenced. */
async function checkIsFirstStart({ fileSystem }: Platform): Promise<void> {
  for (const directory of [DIRECTORIES.documents, DIRECTORIES.versions]) {
    const fileNames = await fileSystem.listDirectory(directory);
    if (fileNames.length > 0) {
      throw new Error(`the database is empty, but ${directory} has ${fileNames.length} files`);
    }
  }
}

export async function initializeDatabase(platform: Platform, database: Database): Promise<void> {
  const settingsChange = putRow('settings', createDefaultSettings(platform));
  await awaitWrite(
    runTransaction(database, async () => {
      await createTables(database);
      await writeRows(database, [settingsChange]);
    }),
  );
}

async function loadStore(platform: Platform, database: Database): Promise<LibraryStore> {
  const schemaVersion = await readSchemaVersion(database);
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} is above the supported ${SCHEMA_VERSION}`;
    throw new AppError('database_too_new', message);
  }
  if (schemaVersion === 0) {
    await checkIsFirstStart(platform);
    await initializeDatabase(platform, database);
  }

  const store = new LibraryStore();
  store.applyChanges(await readRows(database));
  // The settings row is created with the tables, so its absence means that rows were lost.
  if (store.getRows('settings').length === 0) throw new Error('the settings table has no row');
  await configureConnection(database);
  return store;
}

/** Returns the library that `database` describes. It deletes no file. */
export async function loadLibrary(
  platform: Platform,
  engine: EngineClient,
  database: Database,
): Promise<Library> {
  const store = await loadStore(platform, database);
  return {
    platform,
    engine,
    database,
    store,
    passwords: new PasswordStore(),
    formValues: new FormValueStore(store.getRows('drafts')),
    queue: new KeyedQueue(),
    unconfirmedChanges: [],
  };
}

async function loadStoredLibrary(platform: Platform, engine: EngineClient): Promise<Library> {
  let database: Database | undefined;
  try {
    const sizeBytes = await platform.fileSystem.getFileSize(DATABASE_PATH);
    // Opening would create the file, and would discard a journal beside an empty one.
    if (sizeBytes === null || sizeBytes === 0) await checkIsFirstStart(platform);
    database = await platform.openDatabase(DATABASE_PATH);
    return await loadLibrary(platform, engine, database);
  } catch (error) {
    await database?.close().catch(() => undefined);
    if (error instanceof AppError) throw error;
    throw new AppError('database_unreadable', `cannot load ${DATABASE_PATH}`, { cause: error });
  }
}

/**
 * Loads the library, or creates it on the first start, and removes what interrupted operations
 * left. It never waits for the engine. If it rejects with `database_unreadable` or `database_too_new`,
 * no file has been changed.
 */
export async function openLibrary(platform: Platform, engine: EngineClient): Promise<Library> {
  const library = await loadStoredLibrary(platform, engine);
  await cleanUpStorage(library);
  return library;
}
