import type { ReactElement } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { useExportActions } from '../documents/useExportActions';
import { useCurrentPageIndex, type PageViewController } from './usePageView';

interface ViewerToolbarProps {
  documentId: string;
  controller: PageViewController;
}

export function ViewerToolbar({ documentId, controller }: ViewerToolbarProps): ReactElement {
  const navigation = useStackNavigation();
  const { shareDocuments } = useExportActions();
  const hasSignature = useRows('signatures').length > 0;
  const pageParams = { documentId, pageIndex: useCurrentPageIndex(controller) };

  return (
    <Toolbar>
      <ToolbarButton
        label="Annotate"
        icon="marker"
        onPress={() => navigation.navigate('Annotate', pageParams)}
      />
      <ToolbarButton
        label="Sign"
        icon="signature-freehand"
        onPress={() => navigation.navigate(hasSignature ? 'Sign' : 'SignaturePad', pageParams)}
      />
      <ToolbarButton
        label="Pages"
        icon="view-grid-outline"
        onPress={() => navigation.navigate('Pages', { documentId })}
      />
      <ToolbarButton
        label="Share"
        icon="share-variant-outline"
        onPress={() => shareDocuments([documentId])}
      />
    </Toolbar>
  );
}
