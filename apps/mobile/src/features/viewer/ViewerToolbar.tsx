import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { MAX_FORM_WIDTH } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { useExportActions } from '../documents/useExportActions';
import { documentTools } from '../tools/documentTools';
import { useCurrentPageIndex, type PageViewController } from './usePageView';

/** The width, at the default font size, that six actions with their full labels need. */
const MIN_FULL_LABEL_WIDTH = 360;
/** Below this width, at the default font size, the toolbar scrolls. */
const MIN_SHORT_LABEL_WIDTH = 300;

interface ViewerToolbarProps {
  documentId: string;
  controller: PageViewController;
}

export function ViewerToolbar({ documentId, controller }: ViewerToolbarProps): ReactElement {
  const navigation = useStackNavigation();
  const { shareDocuments } = useExportActions();
  const hasSignature = useRows('signatures').length > 0;
  const { width, fontScale } = useWindowDimensions();
  const hasFullLabels = Math.min(width, MAX_FORM_WIDTH) / fontScale >= MIN_FULL_LABEL_WIDTH;
  const overflows = width / fontScale < MIN_SHORT_LABEL_WIDTH;
  const pageParams = { documentId, pageIndex: useCurrentPageIndex(controller) };
  // Most tasks end with Share, so it moves into the part that is visible without scrolling.
  const shareButton = (
    <ToolbarButton
      label="Share"
      icon="share-variant-outline"
      onPress={() => shareDocuments([documentId])}
    />
  );

  return (
    <Toolbar>
      <ToolbarButton
        label="Annotate"
        icon="marker"
        onPress={() => navigation.navigate('Annotate', pageParams)}
      />
      <ToolbarButton
        label="Sign"
        icon={documentTools.sign.icon}
        onPress={() => navigation.navigate(hasSignature ? 'Sign' : 'SignaturePad', pageParams)}
      />
      {overflows && shareButton}
      <ToolbarButton
        label="Pages"
        icon={documentTools.organizePages.icon}
        onPress={() => navigation.navigate('Pages', pageParams)}
      />
      <ToolbarButton
        label={hasFullLabels ? 'Export images' : 'Export'}
        accessibilityLabel="Export images"
        icon={documentTools.exportImages.icon}
        onPress={() => navigation.navigate('ExportImages', { documentId })}
      />
      <ToolbarButton
        label="Protect"
        icon={documentTools.protect.icon}
        onPress={() => navigation.navigate('Protect', { documentId })}
      />
      {!overflows && shareButton}
    </Toolbar>
  );
}
