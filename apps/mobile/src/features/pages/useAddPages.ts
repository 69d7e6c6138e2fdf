import { MAX_IMAGE_COUNT, MAX_MERGE_FILE_COUNT } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';

import { insertPages, type PagePlan } from '../../library/pages/pagePlan';
import { PageImporter } from '../../library/pages/pageSources';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { usePickPhotos, type PhotoSource } from '../create/usePickPhotos';
import { useReportRejections } from '../create/useReportRejections';
import { withPhotoFiles } from '../create/withPhotoFiles';
import { useConfirmCrop } from '../scan/useConfirmCrop';
import { useChooseDocuments, type DocumentOrigin } from './useChooseDocuments';
import { useConfirmCopy } from './useConfirmCopy';
import type { PageEditor } from './usePageEditor';

/** Returns a function that offers to add pages after the selection, or at the end without one. */
export function useAddPages(editor: PageEditor): () => void {
  const { documentId, plan, selection, setPlan } = editor;
  const { library } = useServices();
  const { showToast } = useOverlays();
  const { showMenu } = useDialogs();
  const reportRejections = useReportRejections();
  const runTask = useTask();
  const pickPhotos = usePickPhotos();
  const chooseDocuments = useChooseDocuments();
  const confirmCopy = useConfirmCopy(editor);
  const confirmCrop = useConfirmCrop();
  const [importer] = useState(() => new PageImporter(library, documentId));
  useEffect(() => () => void importer.discardFiles(), [importer]);

  async function importPhotos(source: PhotoSource, task: Task): Promise<PagePlan> {
    const pickedFiles = await pickPhotos(source, MAX_IMAGE_COUNT);
    if (pickedFiles.length === 0) return [];
    task.showProgress('Adding photos…', { isCancellable: true });
    const { pages, rejectedFiles } = await withPhotoFiles(library, source, pickedFiles, (files) =>
      importer.importImages(files, { ...task, confirmCrop }),
    );
    reportRejections(rejectedFiles);
    return pages;
  }

  async function importDocuments(origin: DocumentOrigin, task: Task): Promise<PagePlan> {
    const documentIds = await chooseDocuments(origin, task, { maxCount: MAX_MERGE_FILE_COUNT });
    task.showProgress('Adding pages…', { isCancellable: true });
    if (!(await confirmCopy(documentIds))) return [];
    return (await Promise.all(documentIds.map((id) => importer.importDocument(id, task)))).flat();
  }

  return () => {
    const lastSelectedPage = selection.selectedPages.at(-1);
    const index = lastSelectedPage ? plan.indexOf(lastSelectedPage) + 1 : plan.length;
    function addPages(origin: DocumentOrigin): void {
      runTask(async (task) => {
        const isPhoto = origin === 'photos' || origin === 'camera';
        const pages = await (isPhoto ? importPhotos(origin, task) : importDocuments(origin, task));
        if (pages.length === 0) return;
        setPlan(insertPages(plan, pages, index), index);
        // A further addition then follows these pages.
        selection.selectPages(pages);
        showToast(`${formatCount(pages.length, 'page')} added`);
      });
    }
    showMenu(`Add after page ${index}`, [
      { label: 'From photos', icon: 'image-multiple-outline', onPress: () => addPages('photos') },
      { label: 'From camera', icon: 'camera-outline', onPress: () => addPages('camera') },
      { label: 'From your files', icon: 'folder-outline', onPress: () => addPages('library') },
      {
        label: 'Import a file',
        description: 'PDF, Word or Excel',
        icon: 'file-import-outline',
        onPress: () => addPages('device'),
      },
    ]);
  };
}
