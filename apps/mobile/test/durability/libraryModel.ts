/** The library's operations, each beside its effect on a plain list of documents. */
import { flattenDocument } from '../../src/library/annotations/saveAnnotations';
import { deleteDocuments } from '../../src/library/deleteDocuments';
import { duplicateDocument } from '../../src/library/duplicateDocument';
import { shareDocuments } from '../../src/library/exportDocuments';
import { lockDocument, unlockDocument } from '../../src/library/locking';
import { makeSearchable } from '../../src/library/ocr/makeSearchable';
import { mergeDocuments, splitDocument } from '../../src/library/pages/derivedDocuments';
import { protectDocument, removePassword } from '../../src/library/protection/documentProtection';
import { renameDocument } from '../../src/library/renameDocument';
import { refreshThumbnail } from '../../src/library/thumbnails';
import { clearVersions, restoreVersion } from '../../src/library/versions';
import { PASSWORD, saveNote, signFirstPage } from './libraryActions';
import { readPdf } from './simulatedEnginePage';

const EXPECTED_VERSION_COUNT = 5;
const RENAMED_NAME = /^Renamed \w+$/;

const isReadable = ({ isProtected, isUnlocked }) => !isProtected || isUnlocked;
const isUnprotected = ({ isProtected }) => !isProtected;

function addDocument(model, { pages, notes, isProtected = false }) {
  const content = { pages: [...pages], notes: [...notes] };
  model.push({ ...content, name: null, isProtected, isUnlocked: false, versions: [] });
}

function appendMark(document, mark) {
  const version = { pages: [...document.pages], notes: [...document.notes] };
  if (!document.isProtected) {
    document.versions = [...document.versions, version].slice(-EXPECTED_VERSION_COUNT);
  }
  document.pages[0] += mark;
}

/**
 * `run` takes the real row and `apply` the model's document. `token` is unique to the command.
 * A command is refused if its document is deleted, unless `ignoresDeletion`, or if not `isAllowed`.
 */
export const commands = {
  sign: {
    run: (library, { id }) => signFirstPage(library, id),
    isAllowed: isReadable,
    apply: (document) => appendMark(document, '+signed'),
  },
  recognize: {
    run: (library, { id }) => makeSearchable(library, id, 'en'),
    isAllowed: isReadable,
    apply: (document) => appendMark(document, '+recognized'),
  },
  annotate: {
    run: (library, { id, token }) => saveNote(library, id, token),
    isAllowed: isUnprotected,
    apply: (document, { token }) => document.notes.push(token),
  },
  flatten: {
    run: (library, { id, token }) => flattenDocument(library, id, [{ pageIndex: 0, text: token }]),
    isAllowed: isReadable,
    apply(document, { token }) {
      appendMark(document, `+${token}`);
      document.notes = [];
    },
  },
  protect: {
    run: (library, { id }) => protectDocument(library, id, PASSWORD),
    isAllowed: isReadable,
    apply(document) {
      document.pages[0] += document.notes.map((text) => `+${text}`).join('');
      Object.assign(document, { isProtected: true, isUnlocked: false, notes: [], versions: [] });
    },
  },
  removePassword: {
    run: (library, { id }) => removePassword(library, id),
    isAllowed: isReadable,
    apply(document) {
      appendMark(document, '');
      Object.assign(document, { isProtected: false, isUnlocked: false });
    },
  },
  unlock: {
    run: (library, { id }) => unlockDocument(library, id, PASSWORD),
    apply: (document) => (document.isUnlocked = true),
  },
  lock: {
    run: (library, { id }) => lockDocument(library, id),
    ignoresDeletion: true,
    apply: (document) => (document.isUnlocked = false),
  },
  rename: {
    run: (library, { id, token }) => renameDocument(library, id, `Renamed ${token}`),
    apply: (document, { token }) => (document.name = `Renamed ${token}`),
  },
  duplicate: {
    run: (library, { id }) => duplicateDocument(library, id),
    apply: (document, { model }) => addDocument(model, document),
  },
  split: {
    run: (library, { id }) => splitDocument(library, id, [{ startIndex: 0, endIndex: 1 }]),
    isAllowed: isUnprotected,
    apply: ({ pages, notes }, { model }) => addDocument(model, { pages: [pages[0]], notes }),
  },
  merge: {
    run: (library, { id }) => mergeDocuments(library, [id, id], 'Merged'),
    isAllowed: isUnprotected,
    apply: ({ pages, notes }, { model }) =>
      addDocument(model, { pages: [...pages, ...pages], notes: [...notes, ...notes] }),
  },
  restoreOldestVersion: {
    run: async (library, { id }) =>
      restoreVersion(library, library.store.getDocumentRows('versions', id)[0]),
    isAllowed: ({ versions }, { oldestVersion }) => versions.includes(oldestVersion),
    apply: (_document, { model, oldestVersion }) => addDocument(model, oldestVersion),
  },
  clearVersions: {
    run: (library) => clearVersions(library),
    ignoresDeletion: true,
    apply: (_document, { model }) => model.forEach((document) => (document.versions = [])),
  },
  delete: {
    run: (library, { id }) => deleteDocuments(library, [id]),
    ignoresDeletion: true,
    apply: (document, { model }) =>
      model.includes(document) && model.splice(model.indexOf(document), 1),
  },
  share: { run: (library, { id }) => shareDocuments(library, [id]) },
  refreshThumbnail: {
    run: (library, { id }) => refreshThumbnail(library, id),
    ignoresDeletion: true,
  },
};

/** Reads the model's view of the library from its rows and files. Generated names are null. */
export function readModel(app) {
  const { store, passwords } = app.library;
  const readPages = ({ filePath }) => readPdf(app.resolvePath(filePath)).pages;
  const getTexts = (annotations) => annotations.map(({ text }) => text);
  return store.getRows('documents').map((document) => ({
    name: RENAMED_NAME.test(document.name) ? document.name : null,
    pages: readPages(document),
    notes: getTexts(store.getDocumentRows('annotations', document.id)),
    isProtected: document.isProtected,
    isUnlocked: passwords.getPassword(document.id) !== undefined,
    versions: store
      .getDocumentRows('versions', document.id)
      .map((version) => ({ pages: readPages(version), notes: getTexts(version.annotations) })),
  }));
}
