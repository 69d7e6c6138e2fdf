import { runConversionJob } from '../../../src/library/conversion/conversionJobs';
import { deleteDocuments } from '../../../src/library/deleteDocuments';
import { deleteDraft, saveDraft } from '../../../src/library/drafts';
import { duplicateDocument } from '../../../src/library/duplicateDocument';
import { withStagedFiles } from '../../../src/library/images/stagedFiles';
import { saveLastPageIndex } from '../../../src/library/readingPositions';
import { renameDocument } from '../../../src/library/renameDocument';
import { updateSettings } from '../../../src/library/settings';
import { deleteSignature } from '../../../src/library/signatures/savedSignatures';
import { refreshThumbnail } from '../../../src/library/thumbnails';
import { clearVersions, restoreVersion } from '../../../src/library/versions';
import { addSignature, importDocument, PASSWORD, saveNote } from '../libraryActions';
import type { Scenario } from '../scenario';

function convertWordFile(app) {
  const { library } = app;
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  return withStagedFiles(library, [app.createPickedFile('Letter.docx', 'PK')], ([file]) => {
    const input = { kind: 'word', inputPath: file.path, inputName: file.name };
    return runConversionJob(library, { ...input, serverUrl: 'http://127.0.0.1' }, options);
  });
}

const getDraftKey = (app) => ({ kind: 'annotations', documentId: app.getDocument('Lease').id });

export const documentScenarios: Scenario[] = [
  { name: 'import', run: (app) => importDocument(app, 'Receipt', { pages: ['r1'] }) },
  {
    name: 'import a protected file',
    run: (app) => importDocument(app, 'Receipt', { pages: ['r1'], password: PASSWORD }),
  },
  { name: 'convert a Word file', run: convertWordFile },
  {
    name: 'rename',
    run: (app) => renameDocument(app.library, app.getDocument('Lease').id, 'Flat'),
  },
  { name: 'duplicate', run: (app) => duplicateDocument(app.library, app.getDocument('Lease').id) },
  {
    name: 'delete',
    run: (app) =>
      deleteDocuments(
        app.library,
        ['Lease', 'Payslip'].map((name) => app.getDocument(name).id),
      ),
  },
  {
    name: 'save annotations',
    run: (app) => saveNote(app.library, app.getDocument('Lease').id, 'due'),
  },
  {
    name: 'refresh a thumbnail',
    prepare: (app) => saveNote(app.library, app.getDocument('Invoice').id, 'paid'),
    run: (app) => refreshThumbnail(app.library, app.getDocument('Invoice').id),
  },
  { name: 'save a draft', run: (app) => saveDraft(app.library, getDraftKey(app), ['changed']) },
  { name: 'delete a draft', run: (app) => deleteDraft(app.library, getDraftKey(app)) },
  { name: 'save a signature', run: ({ library }) => addSignature(library, 'M1 1L60 30') },
  {
    name: 'delete a signature',
    run: ({ library }) => deleteSignature(library, library.store.getRows('signatures')[0].id),
  },
  { name: 'change a setting', run: ({ library }) => updateSettings(library, { jpgQuality: 70 }) },
  {
    name: 'save the reading position',
    run: (app) => saveLastPageIndex(app.library, app.getDocument('Lease').id, 1),
  },
  {
    name: 'restore a version',
    run: ({ library }) => restoreVersion(library, library.store.getRows('versions')[0]),
  },
  { name: 'clear the versions', run: ({ library }) => clearVersions(library) },
];
