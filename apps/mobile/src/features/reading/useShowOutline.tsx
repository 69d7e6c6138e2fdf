import type { LinkTarget } from '@paperdesk/contracts';

import { getInputFile } from '../../library/documents';
import { saveFormValues } from '../../library/forms/saveForm';
import { findChapters, type Chapter } from '../../library/pages/chapters';
import { listPages } from '../../library/pages/pagePlan';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { useExtractPages } from '../pages/useExtractPages';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { OutlineSheet } from './OutlineSheet';
import { useFollowLink } from './useFollowLink';

/** Returns a function that shows the document's outline, to go to an item or extract a chapter. */
export function useShowOutline(
  { document, inputFile, info }: DocumentSource,
  controller: PageViewController,
): () => void {
  const { engine, library } = useServices();
  const { showSheet } = useOverlays();
  const { showMessage } = useDialogs();
  const followLink = useFollowLink(controller);
  const extractPages = useExtractPages(document.id);
  const runTask = useTask();

  async function extractChapter({ startIndex, endIndex }: Chapter, task: Task): Promise<void> {
    task.showProgress('Saving form…');
    // This replaces the file if the form has unsaved values, which the copy must include.
    await saveFormValues(library, document.id);
    const annotations = library.store.getDocumentRows('annotations', document.id);
    const plan = listPages({
      inputFile: getInputFile(library, document.id),
      annotations,
      geometries: info.pages,
    });
    extractPages({ plan, keys: new Set(plan.slice(startIndex, endIndex).map(({ key }) => key)) });
  }

  return () =>
    runTask(async (task) => {
      task.showProgress('Loading contents…');
      const { items } = await engine.call('readOutline', { inputFile });
      task.hideProgress();
      if (items.length === 0) {
        return showMessage({
          title: 'No table of contents',
          message: "This document doesn't have one. Use Find, or tap the page number to jump.",
        });
      }
      const pageIndex = controller.scheduler.getCurrentPageIndex();
      // An outline's only top-level item is often the title of the whole document.
      const chapter = findChapters(items, info.pages, pageIndex).find(
        ({ startIndex, endIndex }) => endIndex - startIndex < info.pageCount,
      );
      const choice = await showSheet<LinkTarget | Chapter>((close) => (
        <OutlineSheet
          items={items}
          currentPageIndex={pageIndex}
          chapter={chapter}
          onClose={close}
        />
      ));
      if (choice === null) return;
      if ('type' in choice) await followLink(choice);
      else await extractChapter(choice, task);
    });
}
