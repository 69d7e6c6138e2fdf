import type { ReactElement } from 'react';

import type { DocumentRow } from '../../library/schema';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs, type MenuItem } from '../../ui/overlays/useDialogs';
import { useExportActions } from '../documents/useExportActions';
import { RenameSheet } from '../files/RenameSheet';

/** The header menu, which holds every action that is not one of the toolbar's. */
export function ViewerMenu({ document }: { document: DocumentRow }): ReactElement {
  const { showSheet } = useOverlays();
  const { showMenu } = useDialogs();
  const { saveToDevice } = useExportActions();

  function showRenameSheet(): void {
    void showSheet((close) => <RenameSheet document={document} onClose={() => close(null)} />);
  }

  const items: MenuItem[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: showRenameSheet },
    { label: 'Save to device', icon: 'tray-arrow-down', onPress: () => saveToDevice(document.id) },
  ];
  return (
    <IconButton
      icon="dots-vertical"
      accessibilityLabel="More actions"
      onPress={() => showMenu(document.name, items)}
    />
  );
}
