import { useEffect } from 'react';

import { acknowledgeLostEdits, getRevertedDocuments } from '../../library/recovery/lostEdits';
import { useServices } from '../../services/services';
import { formatList } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';

/** Tells the user which documents fell back to an earlier version at the start. */
export function LostEditNotice(): null {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const { showMessage } = useDialogs();

  useEffect(() => {
    async function showNotice(): Promise<void> {
      const documents = getRevertedDocuments(library);
      if (documents.length === 0) return;
      const names = formatList(documents.map(({ name }) => `“${name}”`));
      await showMessage({
        title: "Your last change wasn't saved",
        message: `Your device may have turned off while saving. Paperdesk went back to the previous version of ${names}. Please make the change again.`,
      });
      await acknowledgeLostEdits(library);
    }
    showNotice().catch(reportError);
  }, [library, reportError, showMessage]);

  return null;
}
