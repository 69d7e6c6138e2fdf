import type { ReactElement } from 'react';

import { getCoveringRegions } from '../../library/redaction/findTextRegions';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { useTask } from '../../ui/overlays/useTask';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { MarkupButtons } from '../annotate/MarkupButtons';
import { documentTools } from '../tools/documentTools';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { getSelectedRegion, getSelectedText, type TextSelection } from './selectionGeometry';

interface SelectionToolbarProps {
  source: DocumentSource;
  selection: TextSelection;
  onSelectPage: (pageIndex: number) => void;
  onClose: () => void;
}

/** Replaces the Viewer's toolbar while text is selected. */
export function SelectionToolbar({
  source,
  selection,
  onSelectPage,
  onClose,
}: SelectionToolbarProps): ReactElement {
  const { platform } = useServices();
  const { showToast } = useOverlays();
  const runTask = useTask();
  const navigation = useStackNavigation();
  const region = getSelectedRegion(selection);
  useBackButton(onClose);

  async function copySelection(): Promise<void> {
    await platform.copyToClipboard(getSelectedText(selection));
    showToast('Copied');
    onClose();
  }

  function redactSelection(): void {
    const regions = getCoveringRegions(region);
    navigation.navigate('Redact', { documentId: source.document.id, regions });
  }

  return (
    <Toolbar>
      <ToolbarButton label="Copy" icon="content-copy" onPress={() => runTask(copySelection)} />
      <MarkupButtons source={source} region={region} onSaved={onClose} />
      <ToolbarButton label="Redact" icon={documentTools.redact.icon} onPress={redactSelection} />
      <ToolbarButton
        label="Select page"
        icon="select-all"
        onPress={() => onSelectPage(selection.pageIndex)}
      />
    </Toolbar>
  );
}
