import type { InputFile, LinkTarget } from '@paperdesk/contracts';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import type { PageViewController } from '../viewer/usePageView';
import { OutlineSheet } from './OutlineSheet';
import { useFollowLink } from './useFollowLink';

/** Returns a function that shows the document's outline and follows the chosen item. */
export function useShowOutline(inputFile: InputFile, controller: PageViewController): () => void {
  const { engine } = useServices();
  const { showSheet } = useOverlays();
  const { showMessage } = useDialogs();
  const followLink = useFollowLink(controller);
  const runTask = useTask();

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
      const target = await showSheet<LinkTarget>((close) => (
        <OutlineSheet items={items} currentPageIndex={pageIndex} onClose={close} />
      ));
      if (target) await followLink(target);
    });
}
