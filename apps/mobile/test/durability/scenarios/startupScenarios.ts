import { renameSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { unlockDocument } from '../../../src/library/locking';
import { changeDirectory, DATABASE_PATH } from '../../../src/library/paths';
import { acknowledgeLostEdits } from '../../../src/library/recovery/lostEdits';
import { rebuildLibrary } from '../../../src/library/recovery/rebuildLibrary';
import { clearVersions } from '../../../src/library/versions';
import { PASSWORD, signFirstPage } from '../libraryActions';
import type { Scenario } from '../scenario';
import { applyToDocument } from './editScenarios';

const startApp = (app) => app.openLibrary();

async function startOrRebuild(app) {
  try {
    await app.openLibrary();
  } catch {
    await rebuildLibrary(app.platform, app.engine);
    await app.openLibrary();
  }
}

const truncateLease = (app) => truncateSync(app.resolvePath(app.getDocument('Lease').filePath));
const overwriteDatabase = (app) => writeFileSync(app.resolvePath(DATABASE_PATH), 'x'.repeat(200));

/** A rebuild repeats the same steps for each version. */
async function keepOneVersion(app) {
  await clearVersions(app.library);
  await applyToDocument('Lease', signFirstPage)(app);
}

export const startupScenarios: Scenario[] = [
  {
    name: 'start for the first time',
    isStartup: true,
    prepare: (app) => rmSync(app.resolvePath(''), { recursive: true }),
    run: startApp,
  },
  {
    name: 'start after an interrupted edit',
    isStartup: true,
    prepare(app) {
      const { filePath } = app.library.store.getRows('versions').at(-1);
      renameSync(
        app.resolvePath(filePath),
        app.resolvePath(changeDirectory(filePath, 'documents')),
      );
      writeFileSync(app.resolvePath('library/documents/orphan.pdf'), 'partial');
    },
    run: startApp,
  },
  { name: 'start after a power loss', isStartup: true, prepare: truncateLease, run: startApp },
  {
    name: 'start after a power loss in a protected document',
    isStartup: true,
    async prepare(app) {
      const { filePath } = await applyToDocument('Payslip', signFirstPage)(app);
      truncateSync(app.resolvePath(filePath));
    },
    run: startApp,
  },
  {
    name: 'acknowledge a lost edit',
    prepare: truncateLease,
    run: ({ library }) => acknowledgeLostEdits(library),
  },
  {
    name: 'rebuild an unreadable database',
    isStartup: true,
    prepare: (app) => keepOneVersion(app).then(() => overwriteDatabase(app)),
    run: startOrRebuild,
  },
  {
    name: 'rebuild a newer database',
    isStartup: true,
    async prepare(app) {
      await keepOneVersion(app);
      await app.library.database.executeSql('PRAGMA user_version = 99');
    },
    run: startOrRebuild,
  },
  {
    name: 'unlock a recovered document',
    async prepare(app) {
      overwriteDatabase(app);
      await startOrRebuild(app);
    },
    async run({ library }) {
      const { id } = library.store.getRows('documents').find(({ isProtected }) => isProtected);
      await unlockDocument(library, id, PASSWORD);
      if (library.store.getRow('documents', id).isPageCountUnknown) {
        throw new Error('pageCount was not saved');
      }
    },
  },
];
