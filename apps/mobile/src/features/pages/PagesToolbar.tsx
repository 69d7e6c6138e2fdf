import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { deletePages, movePages, rotatePages } from '../../library/pages/pagePlan';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { MovePagesSheet } from './MovePagesSheet';
import { useAddPages } from './useAddPages';
import { useExtractPages } from './useExtractPages';
import type { PageEditor } from './usePageEditor';

/** Add, and the actions on the selected pages. */
export function PagesToolbar({ editor }: { editor: PageEditor }): ReactElement {
  const { showSheet } = useOverlays();
  const { showMessage } = useDialogs();
  const runTask = useTask();
  const extractPages = useExtractPages(editor.documentId, editor);
  const showAddMenu = useAddPages(editor);
  const { plan, selection, setPlan } = editor;
  const keys = selection.selectedKeys;
  const isEmpty = keys.size === 0;

  function announceEdit(verb: string): void {
    AccessibilityInfo.announceForAccessibility(`${formatCount(keys.size, 'page')} ${verb}`);
  }

  function rotateSelection(): void {
    setPlan(rotatePages(plan, keys));
    announceEdit('rotated');
  }

  async function moveSelection(): Promise<void> {
    const targetIndex = await showSheet<number>((close) => (
      <MovePagesSheet
        pageCount={plan.length}
        selectedCount={keys.size}
        firstSelectedIndex={plan.findIndex(({ key }) => keys.has(key))}
        onClose={close}
      />
    ));
    if (targetIndex === null) return;
    setPlan(movePages(plan, keys, targetIndex), targetIndex);
    announceEdit('moved');
  }

  function deleteSelection(): void {
    if (keys.size === plan.length) {
      void showMessage({
        title: "You can't delete every page",
        message: 'A PDF needs at least one page. To remove the whole document, delete it in Files.',
      });
      return;
    }
    setPlan(deletePages(plan, keys));
    // A page that Undo restores must not be part of the next deletion.
    selection.selectPages([]);
    announceEdit('deleted');
  }

  return (
    <Toolbar>
      <ToolbarButton label="Add" icon="file-plus-outline" onPress={showAddMenu} />
      <ToolbarButton
        label="Rotate"
        icon="rotate-right"
        disabled={isEmpty}
        onPress={rotateSelection}
      />
      <ToolbarButton
        label="Move"
        icon="swap-horizontal"
        disabled={isEmpty || keys.size === plan.length}
        onPress={() => runTask(moveSelection)}
      />
      <ToolbarButton
        label="Extract"
        icon="file-export-outline"
        disabled={isEmpty}
        onPress={() => extractPages({ plan, keys })}
      />
      <ToolbarButton
        label="Delete"
        icon="trash-can-outline"
        disabled={isEmpty}
        onPress={deleteSelection}
      />
    </Toolbar>
  );
}
