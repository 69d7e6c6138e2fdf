import { getDisplayToPdfMatrix, getPageGeometry, transformPoint } from '@paperdesk/geometry';

import { useTask } from '../../ui/overlays/useTask';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { useIsScreenReaderEnabled } from '../../ui/useIsScreenReaderEnabled';
import type { PageLayer } from '../viewer/pageLayers';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { AccessiblePage } from './AccessiblePage';
import { findLinkAt } from './pageElements';
import { useFollowLink } from './useFollowLink';
import type { LoadPage } from './usePageLoader';
import { useVisibleContents } from './useVisibleContents';

/** Follows tapped links and exposes the visible pages to screen readers. It is the lowest layer. */
export function useReadingLayer(
  { info: { pages } }: DocumentSource,
  controller: PageViewController,
  loadPage: LoadPage,
): PageLayer {
  const followLink = useFollowLink(controller);
  const runTask = useTask();
  const contents = useVisibleContents(controller, loadPage, useIsScreenReaderEnabled());

  return {
    onTap({ pageIndex, point, scale }) {
      runTask(async () => {
        const matrix = getDisplayToPdfMatrix(getPageGeometry(pages, pageIndex));
        const { links } = await loadPage(pageIndex);
        const tolerance = TOUCH_TARGET_SIZE / 2 / scale;
        const link = findLinkAt(links, transformPoint(point, matrix), tolerance);
        if (link) await followLink(link.target);
      });
      return true;
    },
    renderPageViews: (pageIndex) =>
      contents[pageIndex] && (
        <AccessiblePage
          controller={controller}
          pageIndex={pageIndex}
          page={getPageGeometry(pages, pageIndex)}
          content={contents[pageIndex]}
          onFollowLink={(target) => runTask(() => followLink(target))}
        />
      ),
  };
}
