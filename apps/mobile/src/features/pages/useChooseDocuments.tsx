import { MAX_IMAGE_COUNT } from '@paperdesk/contracts';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { Task } from '../../ui/overlays/useTask';
import { usePickPhotos, type PhotoSource } from '../create/usePickPhotos';
import { withPhotoFiles } from '../create/withPhotoFiles';
import { useImportPhotos } from '../documents/useImportPhotos';
import { usePickDocuments } from '../documents/usePickDocuments';
import { DocumentPickerSheet, type DocumentChoice } from './DocumentPickerSheet';

export type DocumentOrigin = 'library' | 'device' | PhotoSource;

type ChooseDocuments = (
  origin: DocumentOrigin,
  task: Task,
  libraryOptions: { maxCount: number; excludedIds?: readonly string[] },
) => Promise<string[]>;

/** Returns a function that resolves with the ids of the documents that the user selects or adds. */
export function useChooseDocuments(): ChooseDocuments {
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const pickDocuments = usePickDocuments();
  const pickPhotos = usePickPhotos();
  const importPhotos = useImportPhotos();

  return async (origin, task, libraryOptions) => {
    const importFiles = (): Promise<string[]> =>
      pickDocuments(task, { allowMultiple: true, staysUnlocked: false });
    if (origin === 'device') return importFiles();
    if (origin !== 'library') {
      const photos = await pickPhotos(origin, MAX_IMAGE_COUNT);
      task.showProgress('Adding photos…');
      return withPhotoFiles(library, origin, photos, (files) => importPhotos(files, task));
    }
    const choice = await showSheet<DocumentChoice>((close) => (
      <DocumentPickerSheet {...libraryOptions} onClose={close} />
    ));
    if (choice === null) return [];
    return [...choice.documentIds, ...(choice.shouldImport ? await importFiles() : [])];
  };
}
