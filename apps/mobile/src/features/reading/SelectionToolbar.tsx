import type { ReactElement } from 'react';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { useTask } from '../../ui/overlays/useTask';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { getSelectedText, type TextSelection } from './selectionGeometry';

interface SelectionToolbarProps {
  selection: TextSelection;
  onSelectPage: (pageIndex: number) => void;
  onClose: () => void;
}

/** Replaces the Viewer's toolbar while text is selected. */
export function SelectionToolbar({
  selection,
  onSelectPage,
  onClose,
}: SelectionToolbarProps): ReactElement {
  const { platform } = useServices();
  const { showToast } = useOverlays();
  const runTask = useTask();
  useBackButton(onClose);

  async function copySelection(): Promise<void> {
    await platform.copyToClipboard(getSelectedText(selection));
    showToast('Copied');
    onClose();
  }

  return (
    <Toolbar>
      <ToolbarButton label="Cancel" icon="close" onPress={onClose} />
      <ToolbarButton
        label="Select page"
        icon="select-all"
        onPress={() => onSelectPage(selection.pageIndex)}
      />
      <ToolbarButton label="Copy" icon="content-copy" onPress={() => runTask(copySelection)} />
    </Toolbar>
  );
}
