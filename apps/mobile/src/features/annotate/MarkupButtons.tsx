import type { ReactElement } from 'react';

import { getPage } from '../../library/annotations/annotationContent';
import {
  addHighlights,
  createMarginNote,
  isHighlighted,
  removeHighlights,
  type Markup,
  type TextRegion,
} from '../../library/annotations/textMarkup';
import { createAnnotationRow } from '../../library/documents';
import { useDocumentRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { ToolbarButton } from '../../ui/Toolbar';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { NoteSheet } from './NoteSheet';
import { INITIAL_TOOL_SETTINGS } from './toolSettings';
import { useImmediateSave } from './useImmediateSave';

interface MarkupButtonsProps {
  source: DocumentSource;
  region: TextRegion;
  onSaved?: () => void;
}

/** The Highlight and Note buttons for selected or found text. A note also highlights its text. */
export function MarkupButtons({ source, region, onSaved }: MarkupButtonsProps): ReactElement {
  const { document, info } = source;
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const { confirmAddition, saveChanges } = useImmediateSave(document);
  const annotations = useDocumentRows('annotations', document.id);
  const page = getPage(info.pages, region.pageIndex);
  const isRemoving = isHighlighted(annotations, region);

  /** Reads the store, because an Undo can commit after the render that opened a note. */
  function createHighlights(): Markup {
    const saved = library.store.getDocumentRows('annotations', document.id);
    return addHighlights(saved, region, page, INITIAL_TOOL_SETTINGS.highlightColor);
  }

  async function saveMarkup({ addedContents, deletedIds }: Markup, message: string): Promise<void> {
    const changedRows = addedContents.map((content) =>
      createAnnotationRow(library, document.id, content),
    );
    await saveChanges({ changedRows, deletedIds }, message);
    onSaved?.();
  }

  async function toggleHighlight(task: Task): Promise<void> {
    if (!(await confirmAddition())) return;
    task.showProgress('Saving…');
    if (isRemoving) await saveMarkup(removeHighlights(annotations, region), 'Highlight removed');
    else await saveMarkup(createHighlights(), 'Highlighted');
  }

  async function addNote(): Promise<void> {
    if (!(await confirmAddition())) return;
    const note = createMarginNote(annotations, region, page);
    function saveNote(text: string): Promise<void> {
      const highlights = createHighlights();
      const addedContents = [...highlights.addedContents, { ...note, text }];
      return saveMarkup({ ...highlights, addedContents }, 'Note added');
    }
    await showSheet((close) => (
      <NoteSheet note={note} onSave={saveNote} onClose={() => close(null)} />
    ));
  }

  return (
    <>
      <ToolbarButton
        label={isRemoving ? 'Erase' : 'Highlight'}
        accessibilityLabel={isRemoving ? 'Erase highlight' : 'Highlight'}
        icon={isRemoving ? 'marker-cancel' : 'marker'}
        onPress={() => runTask(toggleHighlight)}
      />
      <ToolbarButton
        label="Note"
        accessibilityLabel="Add note"
        icon="comment-text-outline"
        onPress={() => runTask(addNote)}
      />
    </>
  );
}
