import { useEffect, type ReactElement } from 'react';

import { lockDocument } from '../../library/locking';
import { getLastPageIndex } from '../../library/readingPositions';
import type { ScreenProps } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { StackScreen } from '../../ui/StackScreen';
import { useDraftOffer } from '../annotate/useDraftOffer';
import { useSavedAnnotationLayer } from '../annotate/useSavedAnnotationLayer';
import { DocumentLoader } from './DocumentLoader';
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
  useReadingPosition(source, pageView);
  useDraftOffer(document.id);

  return (
    <StackScreen
      title={document.name}
      headerActions={<ViewerMenu document={document} />}
      footer={<ViewerToolbar documentId={document.id} controller={pageView} />}
    >
      <PageView controller={pageView} {...annotationLayer} />
    </StackScreen>
  );
}

export function ViewerScreen({ route }: ScreenProps<'Viewer'>): ReactElement {
  const { documentId } = route.params;
  const { library } = useServices();
  const name = useRow('documents', documentId)?.name ?? '';
  useEffect(() => () => void lockDocument(library, documentId), [library, documentId]);

  return (
    <DocumentLoader key={documentId} documentId={documentId} title={name}>
      {(source) => <DocumentViewer source={source} />}
    </DocumentLoader>
  );
}
