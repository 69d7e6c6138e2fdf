import { renameSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { exportBackup } from '../../../src/library/backup/exportBackup';
import { restoreBackup } from '../../../src/library/backup/restoreBackup';
import { deleteDocuments } from '../../../src/library/deleteDocuments';
import { saveImagesToPhotos, shareImages } from '../../../src/library/export/exportImages';
import { saveDocumentToDevice, shareDocuments } from '../../../src/library/exportDocuments';
import { printDocument } from '../../../src/library/printDocument';
import { shareProtectedCopy } from '../../../src/library/protection/documentProtection';
import { findTextRegions } from '../../../src/library/redaction/findTextRegions';
import { deleteSignature } from '../../../src/library/signatures/savedSignatures';
import { PASSWORD, signFirstPage } from '../libraryActions';
import type { Scenario } from '../scenario';
import { applyToDocument } from './editScenarios';

const IMAGE_PLAN = { pageIndexes: [0, 1], imageFormat: 'png', scale: 1 };

const getArchivePath = (app) => path.join(app.directory, 'backup.zip');

/** Leaves one document deleted, one changed and one unchanged since the backup. */
async function divergeFromBackup(app) {
  const { library } = app;
  await exportBackup(library);
  renameSync(app.device.savedFiles[0].absolutePath, getArchivePath(app));
  await deleteDocuments(library, [app.getDocument('Payslip').id]);
  await signFirstPage(library, app.getDocument('Lease').id);
  await deleteSignature(library, library.store.getRows('signatures')[0].id);
}

const readOnlyScenarios: Scenario[] = [
  { name: 'share', run: (app) => shareDocuments(app.library, [app.getDocument('Lease').id]) },
  { name: 'save to the device', run: applyToDocument('Lease', saveDocumentToDevice) },
  { name: 'share a protected copy', run: applyToDocument('Lease', shareProtectedCopy, PASSWORD) },
  { name: 'share images', run: applyToDocument('Lease', shareImages, IMAGE_PLAN) },
  { name: 'save images', run: applyToDocument('Payslip', saveImagesToPhotos, IMAGE_PLAN) },
  { name: 'print', run: applyToDocument('Payslip', printDocument) },
  { name: 'find text to redact', run: applyToDocument('Lease', findTextRegions, 'rent') },
  { name: 'export a backup', run: ({ library }) => exportBackup(library) },
];

export const exportScenarios: Scenario[] = [
  ...readOnlyScenarios.map((scenario) => ({ ...scenario, isReadOnly: true })),
  {
    name: 'restore a backup',
    prepare: divergeFromBackup,
    run: (app) => restoreBackup(app.library, pathToFileURL(getArchivePath(app)).href),
  },
];
