import { flattenDocument } from '../../../src/library/annotations/saveAnnotations';
import { prepareReducedCopy, saveReducedCopy } from '../../../src/library/compression/reducedCopy';
import { saveFormValues } from '../../../src/library/forms/saveForm';
import { setUnsavedValues } from '../../../src/library/forms/unsavedValues';
import { unlockDocument } from '../../../src/library/locking';
import { makeSearchable } from '../../../src/library/ocr/makeSearchable';
import {
  extractPages,
  mergeDocuments,
  splitDocument,
} from '../../../src/library/pages/derivedDocuments';
import { listPages } from '../../../src/library/pages/pagePlan';
import { listSinglePageRanges } from '../../../src/library/pages/pageRanges';
import { getUnprotectedSource, PageImporter } from '../../../src/library/pages/pageSources';
import { savePages } from '../../../src/library/pages/savePages';
import {
  protectDocument,
  removePassword,
} from '../../../src/library/protection/documentProtection';
import { createRedactedCopy } from '../../../src/library/redaction/createRedactedCopy';
import {
  importDocument,
  PASSWORD,
  RECT,
  signFirstPage,
  signPage,
  withPickedPhoto,
} from '../libraryActions';
import type { Scenario } from '../scenario';
import { PAGE_GEOMETRY } from '../simulatedEnginePage';

/** Returns a `run` that calls `operation` with the library, the unlocked document's id and `args`. */
export function applyToDocument(name: string, operation, ...args) {
  return async (app) => {
    const { id, isProtected } = app.getDocument(name);
    if (isProtected) await unlockDocument(app.library, id, PASSWORD);
    return operation(app.library, id, ...args);
  };
}

function getPlan(library, documentId) {
  const { pageCount } = library.store.getRow('documents', documentId);
  const geometries = Array(pageCount).fill(PAGE_GEOMETRY);
  return listPages({ ...getUnprotectedSource(library, documentId), geometries });
}

async function insertPhotoPage(app) {
  const { id } = app.getDocument('Lease');
  const importer = new PageImporter(app.library, id);
  const { pages } = await withPickedPhoto(app, (files) => importer.importImages(files));
  const originalPlan = getPlan(app.library, id);
  await savePages(app.library, id, { originalPlan, plan: [...pages, ...originalPlan] });
  await importer.discardFiles();
}

export const editScenarios: Scenario[] = [
  { name: 'sign', run: applyToDocument('Lease', signFirstPage) },
  { name: 'sign a later page', run: applyToDocument('Lease', signPage, 1) },
  { name: 'sign a protected document', run: applyToDocument('Payslip', signFirstPage) },
  {
    name: 'flatten',
    run: applyToDocument('Lease', (library, id) =>
      flattenDocument(library, id, library.store.getDocumentRows('annotations', id)),
    ),
  },
  {
    name: 'fill a form',
    prepare: applyToDocument('Lease', setUnsavedValues, { tenant: 'Ada' }),
    run: applyToDocument('Lease', saveFormValues),
  },
  { name: 'protect', run: applyToDocument('Lease', protectDocument, PASSWORD) },
  { name: 'remove a password', run: applyToDocument('Payslip', removePassword) },
  { name: 'recognize text', run: applyToDocument('Lease', makeSearchable, 'en') },
  {
    name: 'redact',
    run: applyToDocument('Lease', createRedactedCopy, [{ pageIndex: 0, rect: RECT }]),
  },
  {
    name: 'reduce the size',
    run: applyToDocument('Lease', async (library, id) =>
      saveReducedCopy(library, id, await prepareReducedCopy(library, id, { preset: 'low' })),
    ),
  },
  {
    name: 'reorder and delete pages',
    run: applyToDocument('Lease', (library, id) => {
      const originalPlan = getPlan(library, id);
      return savePages(library, id, { originalPlan, plan: [originalPlan[2], originalPlan[0]] });
    }),
  },
  { name: 'insert a photo as a page', run: insertPhotoPage },
  {
    name: 'extract',
    run: applyToDocument('Lease', (library, id) => {
      const plan = getPlan(library, id);
      return extractPages(library, id, { plan, keys: new Set([plan[0].key]) });
    }),
  },
  {
    name: 'split',
    run: applyToDocument('Lease', splitDocument, [
      { startIndex: 0, endIndex: 1 },
      { startIndex: 1, endIndex: 3 },
    ]),
  },
  {
    name: 'split with a concatenated verification',
    prepare: (app) => importDocument(app, 'Report', { pages: ['r1', 'r2', 'r3', 'r4', 'r5'] }),
    run: applyToDocument('Report', splitDocument, listSinglePageRanges(5)),
  },
  {
    name: 'merge',
    run(app) {
      const documentIds = ['Lease', 'Invoice'].map((name) => app.getDocument(name).id);
      return mergeDocuments(app.library, documentIds, 'Merged');
    },
  },
];
