import type { ReactElement } from 'react';

import { printDocument } from '../../library/printDocument';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs, type MenuItem } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useExportActions } from '../documents/useExportActions';
import { RenameSheet } from '../files/RenameSheet';
import { useShowOutline } from '../reading/useShowOutline';
import { useToolMenuItems } from '../tools/useToolMenuItems';
import { useVersionMenuItems } from '../versions/useVersionMenuItems';
import type { DocumentSource } from './useDocumentSource';
import type { PageViewController } from './usePageView';

interface ViewerMenuProps {
  source: DocumentSource;
  controller: PageViewController;
  disabled: boolean;
  onSelectPage: (pageIndex: number) => void;
}

/** The header menu, which holds every action that is not one of the toolbar's. */
export function ViewerMenu({
  source,
  controller,
  disabled,
  onSelectPage,
}: ViewerMenuProps): ReactElement {
  const { document } = source;
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const { showMenu } = useDialogs();
  const { saveToDevice } = useExportActions();
  const showOutline = useShowOutline(source, controller);
  const getToolMenuItems = useToolMenuItems();
  const getVersionMenuItems = useVersionMenuItems();
  const navigation = useStackNavigation();
  const runTask = useTask();

  function showRenameSheet(): void {
    void showSheet((close) => <RenameSheet document={document} onClose={() => close(null)} />);
  }

  function selectCurrentPage(): void {
    onSelectPage(controller.scheduler.getCurrentPageIndex());
  }

  function openStamps(): void {
    const pageIndex = controller.scheduler.getCurrentPageIndex();
    navigation.navigate('Sign', { documentId: document.id, pageIndex });
  }

  function showPrintDialog(): void {
    runTask(async ({ signal, showProgress, hideProgress }) => {
      showProgress('Preparing to print…', { isCancellable: true });
      await printDocument(library, document.id, { signal, onPrepared: hideProgress });
    });
  }

  const pageItems: MenuItem[] = [
    { label: 'Contents', icon: 'format-list-bulleted', onPress: showOutline },
    { label: 'Select text', icon: 'cursor-text', onPress: selectCurrentPage },
    { label: 'Add text, date or check mark', icon: 'stamper', onPress: openStamps },
  ];
  const toolItems: MenuItem[] = [
    ...getToolMenuItems(document, ['redact', 'reduceSize', 'makeSearchable']),
    {
      label: 'Merge',
      icon: 'call-merge',
      onPress: () => navigation.navigate('Merge', { documentIds: [document.id] }),
    },
    ...getToolMenuItems(document, ['split', 'removePassword']),
  ];
  const fileItems: MenuItem[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: showRenameSheet },
    { label: 'Save to device', icon: 'tray-arrow-down', onPress: () => saveToDevice(document.id) },
    { label: 'Print', icon: 'printer-outline', onPress: showPrintDialog },
    ...getVersionMenuItems(document.id),
  ];
  return (
    <IconButton
      icon="dots-vertical"
      accessibilityLabel="More actions"
      disabled={disabled}
      onPress={() => showMenu(document.name, pageItems, toolItems, fileItems)}
    />
  );
}
