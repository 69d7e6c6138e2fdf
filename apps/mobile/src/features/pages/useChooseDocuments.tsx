import { useOverlays } from '../../ui/overlays/overlayContext';
import type { Task } from '../../ui/overlays/useTask';
import { usePickPdfs } from '../documents/usePickPdfs';
import { DocumentPickerSheet, type DocumentChoice } from './DocumentPickerSheet';

type ChooseDocuments = (
  task: Task,
  options: { maxCount: number; excludedIds?: readonly string[] },
) => Promise<string[]>;

/** Returns a function that resolves with the ids of the documents that the user selects or imports. */
export function useChooseDocuments(): ChooseDocuments {
  const { showSheet } = useOverlays();
  const pickPdfs = usePickPdfs();
  return async (task, options) => {
    const choice = await showSheet<DocumentChoice>((close) => (
      <DocumentPickerSheet {...options} onClose={close} />
    ));
    if (choice === null) return [];
    if (!choice.shouldImport) return choice.documentIds;
    const importedIds = await pickPdfs(task, { allowMultiple: true, staysUnlocked: false });
    return [...choice.documentIds, ...importedIds];
  };
}
