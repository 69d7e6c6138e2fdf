import { useMemo } from 'react';

import { useDocumentRows } from '../../services/libraryHooks';
import { convertToPageRect } from '../viewer/convertToPageRect';
import { PageAnchor } from '../viewer/PageAnchor';
import type { PageLayer } from '../viewer/pageLayers';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { BOX_TOUCH_OUTSET } from './boxTargets';
import { NoteButton } from './NoteButton';
import { useAnnotationLayer } from './useAnnotationLayer';

/** Returns the layer that draws the document's saved annotations and opens its notes. */
export function useSavedAnnotationLayer(
  { document, info: { pages } }: DocumentSource,
  controller: PageViewController,
): PageLayer {
  const annotations = useDocumentRows('annotations', document.id);
  const layer = useAnnotationLayer(annotations, pages);

  return useMemo(
    () => ({
      // PageView mounts a canvas only for a function that is defined.
      renderMultiplyOverlay: annotations.some(({ type }) => type === 'highlight')
        ? layer.renderHighlights
        : undefined,
      renderPageOverlay: annotations.some(({ type }) => type !== 'highlight')
        ? layer.renderMarks
        : undefined,
      renderPageViews: (pageIndex) =>
        layer
          .getPageAnnotations(pageIndex)
          .filter(({ type }) => type === 'note')
          .map((note) => (
            <PageAnchor
              key={note.id}
              controller={controller}
              target={convertToPageRect(note, pages)}
              outset={BOX_TOUCH_OUTSET}
            >
              <NoteButton document={document} note={note} />
            </PageAnchor>
          )),
    }),
    [document, annotations, layer, pages, controller],
  );
}
