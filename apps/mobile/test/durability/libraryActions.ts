/** Library operations with fixed arguments, for a SimulatedProcess. */
import { saveAnnotations } from '../../src/library/annotations/saveAnnotations';
import { saveForm } from '../../src/library/forms/saveForm';
import { addDraftImages } from '../../src/library/images/addDraftImages';
import { withStagedFiles } from '../../src/library/images/stagedFiles';
import { importPdf } from '../../src/library/importPdf';
import type { Library } from '../../src/library/library';
import { saveSignature } from '../../src/library/signatures/savedSignatures';
import { serializePdf, type SimulatedPdf } from './simulatedEnginePage';
import type { SimulatedProcess } from './simulatedProcess';

export const PASSWORD = 'abcd1234';
export const RECT = { x: 100, y: 100, width: 200, height: 100 };
const INK = { svgPath: 'M0 0L50 20', color: '#000000' };
export const PHOTO_BYTES = Buffer.from('ffd8ffe000104a46494600010100ffd9', 'hex');

export function importDocument(app: SimulatedProcess, name: string, pdf: SimulatedPdf) {
  const { library } = app;
  return withStagedFiles(library, [app.createPickedFile(name, serializePdf(pdf))], ([file]) =>
    importPdf(library, file, { requestPassword: async () => PASSWORD }),
  );
}

export async function signPage(library: Library, documentId: string, pageIndex: number) {
  const signatures = [{ ...INK, pageIndex, rect: RECT, strokeWidth: 1.5 }];
  await saveForm(library, documentId, { operation: 'sign', signatures });
  return library.store.getRow('documents', documentId);
}

export function signFirstPage(library: Library, documentId: string) {
  return signPage(library, documentId, 0);
}

export function saveNote(library: Library, documentId: string, text: string) {
  const id = library.platform.generateUuid();
  const content = { pageIndex: 0, type: 'note', rect: RECT, color: '#FFEB3B', text };
  const row = { ...content, id, documentId, createdAt: new Date().toISOString() };
  return saveAnnotations(library, documentId, { changedRows: [row], deletedIds: [] });
}

export function addSignature(library: Library, svgPath = INK.svgPath) {
  return saveSignature(library, { ...INK, svgPath, pngBase64: btoa(svgPath) });
}

export function throwIfRejected(result) {
  if (result.rejectedFiles.length > 0) throw result.rejectedFiles[0].error;
  return result;
}

/** Passes one picked photo to `addFiles`, and throws if that rejects the photo. */
export async function withPickedPhoto(app: SimulatedProcess, addFiles) {
  const pickedFiles = [app.createPickedFile('photo.jpg', PHOTO_BYTES)];
  return throwIfRejected(await withStagedFiles(app.library, pickedFiles, addFiles));
}

export function addDraftPhoto(app: SimulatedProcess) {
  return withPickedPhoto(app, (files) => addDraftImages(app.library, files));
}
