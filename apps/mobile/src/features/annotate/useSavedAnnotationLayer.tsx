import { getPageGeometry } from '@paperdesk/geometry';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDisplayRect } from '../../library/annotations/annotationContent';
import type { AnnotationRow } from '../../library/schema';
import { useDocumentRows } from '../../services/libraryHooks';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PageAnchor } from '../viewer/PageAnchor';
import type { PageViewProps } from '../viewer/PageView';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { describeBox, BOX_TOUCH_OUTSET } from './boxTargets';
import { useAnnotationLayer } from './useAnnotationLayer';

function NoteButton({ note }: { note: AnnotationRow }): ReactElement {
  const { showSheet } = useOverlays();
  const runTask = useTask();

  async function showNote(): Promise<void> {
    await showSheet((close) => (
      <Sheet title={`Note on page ${note.pageIndex + 1}`} onDismiss={() => close(null)}>
        <Text selectable>{note.text}</Text>
      </Sheet>
    ));
  }

  return (
    <Touchable
      accessibilityLabel={describeBox(note)}
      onPress={() => runTask(showNote)}
      style={styles.fill}
    />
  );
}

/** Returns the PageView props that draw the document's saved annotations and open its notes. */
export function useSavedAnnotationLayer(
  { document, info: { pages } }: DocumentSource,
  controller: PageViewController,
): Pick<PageViewProps, 'renderPageOverlay' | 'renderMultiplyOverlay' | 'renderPageViews'> {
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
              target={{ pageIndex, rect: getDisplayRect(note, getPageGeometry(pages, pageIndex)) }}
              outset={BOX_TOUCH_OUTSET}
            >
              <NoteButton note={note} />
            </PageAnchor>
          )),
    }),
    [annotations, layer, pages, controller],
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
