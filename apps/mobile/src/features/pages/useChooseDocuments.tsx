import { useOverlays } from '../../ui/overlays/overlayContext';
import type { Task } from '../../ui/overlays/useTask';
import { usePickPdf } from '../documents/usePickPdf';
import { DocumentPickerSheet, type DocumentChoice } from './DocumentPickerSheet';

type ChooseDocuments = (
  task: Task,
  options: { maxCount: number; excludedIds?: readonly string[] },
) => Promise<string[]>;

/** Returns a function that resolves with the ids of the documents that the user selects or imports. */
export function useChooseDocuments(): ChooseDocuments {
  const { showSheet } = useOverlays();
  const pickPdf = usePickPdf();
  return async (task, options) => {
    const choice = await showSheet<DocumentChoice>((close) => (
      <DocumentPickerSheet {...options} onClose={close} />
    ));
    if (choice === null) return [];
    const importedDocument = choice.shouldImport ? await pickPdf(task) : null;
    return importedDocument ? [...choice.documentIds, importedDocument.id] : choice.documentIds;
  };
}
