import type { OcrLanguage } from '@paperdesk/contracts';

import { getDocument } from '../../library/documents';
import { hasScannedPage, makeSearchable } from '../../library/ocr/makeSearchable';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';

const ALREADY_SEARCHABLE = {
  title: 'Already searchable',
  message: 'Every page of this document has text, so nothing was changed.',
};
const NO_TEXT_FOUND = {
  title: 'No new text found',
  message:
    "Nothing was changed. Handwriting and blurred pages can't be read. Check the language, or scan again in better light.",
};

/** Returns a function that recognizes the document's text and then shows the document. */
export function useMakeSearchable(documentId: string): (language: OcrLanguage) => void {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { showMessage } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();

  return (language) =>
    runTask(async (task) => {
      task.showProgress('Reading pages…', { isCancellable: true });
      if (!(await hasScannedPage(library, documentId, task))) {
        task.hideProgress();
        navigation.popTo('Viewer', { documentId });
        return showMessage(ALREADY_SEARCHABLE);
      }
      // Like flattened annotations, a text layer is page content in an incremental update.
      if (!(await confirmEdit(documentId, 'annotate'))) return;
      const counts = await makeSearchable(library, documentId, language, task);
      task.hideProgress();

      if (counts.recognizedPageCount === 0) return showMessage(NO_TEXT_FOUND);

      const scannedPageCount = getDocument(library, documentId).pageCount - counts.skippedPageCount;
      const unreadPageCount = scannedPageCount - counts.recognizedPageCount;
      const summary = `Text recognized on ${formatCount(counts.recognizedPageCount, 'page')}`;
      platform.haptics.playFeedback('success');
      showToast(unreadPageCount === 0 ? summary : `${summary}, none found on ${unreadPageCount}`);
      navigation.popTo('Viewer', { documentId });
    });
}
