import type { ReactElement } from 'react';

import { getLastPageIndex } from '../../library/readingPositions';
import type { ScreenProps } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/IconButton';
import { StackScreen } from '../../ui/StackScreen';
import { useDraftOffer } from '../annotate/useDraftOffer';
import { useSavedAnnotationLayer } from '../annotate/useSavedAnnotationLayer';
import { useFormFilling } from '../forms/useFormFilling';
import { SelectionToolbar } from '../reading/SelectionToolbar';
import { usePageLoader } from '../reading/usePageLoader';
import { useReadingLayer } from '../reading/useReadingLayer';
import { useTextSelection } from '../reading/useTextSelection';
import { FindBar } from '../search/FindBar';
import { useFind } from '../search/useFind';
import { DocumentLoader } from './DocumentLoader';
import { combineLayers } from './pageLayers';
import { PageView } from './PageView';
import type { DocumentSource } from './useDocumentSource';
import { usePageView } from './usePageView';
import { useReadingPosition } from './useReadingPosition';
import { ViewerMenu } from './ViewerMenu';
import { ViewerToolbar } from './ViewerToolbar';

function DocumentViewer({ source }: { source: DocumentSource }): ReactElement {
  const { library } = useServices();
  const { document } = source;
  const pageView = usePageView(source, getLastPageIndex(library, document.id));
  const annotationLayer = useSavedAnnotationLayer(source, pageView);
  const loadPage = usePageLoader(source.inputFile);
  const readingLayer = useReadingLayer(source, pageView, loadPage);
  const selector = useTextSelection(source, pageView, loadPage);
  const find = useFind(source, pageView);
  const form = useFormFilling(source, pageView);
  useReadingPosition(source, pageView);
  useDraftOffer(document.id);

  function renderFooter(): ReactElement {
    const { selection, selectPage, clearSelection } = selector;
    if (selection) {
      return (
        <SelectionToolbar
          source={source}
          selection={selection}
          onSelectPage={selectPage}
          onClose={clearSelection}
        />
      );
    }
    if (form.fieldBar) return form.fieldBar;
    if (find.isOpen) return <FindBar source={source} find={find} />;
    return (
      <>
        {form.notice}
        <ViewerToolbar documentId={document.id} controller={pageView} />
      </>
    );
  }

  function openFind(): void {
    form.closeFieldBar();
    find.findText('');
  }

  /** Opens Find, or closes the bar that has replaced the toolbar. */
  function renderModeButton(): ReactElement {
    if (selector.selection) {
      return (
        <IconButton
          icon="close"
          accessibilityLabel="Clear selection"
          onPress={selector.clearSelection}
        />
      );
    }
    if (find.isOpen && form.fieldBar === undefined) {
      return <IconButton icon="close" accessibilityLabel="Close Find" onPress={find.closeFind} />;
    }
    return (
      <IconButton
        icon="magnify"
        accessibilityLabel="Find"
        disabled={form.hasInvalidText}
        onPress={openFind}
      />
    );
  }

  return (
    <StackScreen
      title={document.name}
      hasPageIndicator
      headerActions={
        <>
          {renderModeButton()}
          <ViewerMenu
            source={source}
            controller={pageView}
            disabled={form.hasInvalidText}
            onSelectPage={selector.selectPage}
          />
        </>
      }
      footer={renderFooter()}
    >
      <PageView
        controller={pageView}
        onLongPress={form.hasInvalidText ? undefined : selector.selectWord}
        isDoubleTapEnabled={form.fieldBar === undefined}
        {...combineLayers([readingLayer, form.layer, annotationLayer, find.layer, selector.layer])}
      />
    </StackScreen>
  );
}

export function ViewerScreen({ route }: ScreenProps<'Viewer'>): ReactElement {
  const { documentId } = route.params;
  const name = useRow('documents', documentId)?.name ?? '';

  return (
    <DocumentLoader key={documentId} documentId={documentId} title={name}>
      {(source) => <DocumentViewer source={source} />}
    </DocumentLoader>
  );
}
