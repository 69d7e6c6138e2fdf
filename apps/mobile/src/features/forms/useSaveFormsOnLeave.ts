import { getErrorCode, type FieldValues } from '@paperdesk/contracts';
import type { NavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { saveFormValues } from '../../library/forms/saveForm';
import { isDocumentLocked } from '../../library/locking';
import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';

/** The screens that show and write unsaved values. Every other screen reads only the file. */
const FILLING_ROUTE_NAMES = ['Viewer', 'Sign', 'SignaturePad'];

function getFilledDocumentId(state: NavigationState | undefined): unknown {
  const { name = '', params } = state?.routes[state.index] ?? {};
  const isFilling = FILLING_ROUTE_NAMES.includes(name) && params && 'documentId' in params;
  return isFilling ? params.documentId : undefined;
}

/**
 * Returns the navigation state listener that writes unsaved field values into their file when the
 * user turns to anything else. At startup it writes those that a terminated process left.
 */
export function useSaveFormsOnLeave(): (state: NavigationState | undefined) => void {
  const { library } = useServices();
  const { showToast, reportError, setProgress } = useOverlays();
  const { showMessage } = useDialogs();
  // A failed save is repeated at each navigation, but reported once.
  const [reportedValues] = useState(() => new WeakSet<FieldValues>());

  const saveOtherForms = useCallback(
    (state: NavigationState | undefined) => {
      async function saveValues(documentId: string): Promise<void> {
        const document = library.store.getRow('documents', documentId);
        if (document === undefined) return library.formValues.setValues(documentId, {});
        if (isDocumentLocked(library, document)) return;
        const values = library.formValues.getValues(documentId);
        // The next screen remounts when the file is replaced, so it must take no input until then.
        const taskId = Symbol('saveForm');
        setProgress(taskId, { label: 'Saving form…' });
        try {
          await saveFormValues(library, documentId).finally(() => setProgress(taskId, null));
          showToast('Form saved');
        } catch (error) {
          if (reportedValues.has(values)) return;
          reportedValues.add(values);
          reportError(error);
          await showMessage({
            title: errorMessages[getErrorCode(error)].title,
            message: `What you filled in isn't in “${document.name}” yet. Open it and tap Save before you use it in another tool.`,
          });
        }
      }
      for (const documentId of library.formValues.listDocumentIds()) {
        if (documentId !== getFilledDocumentId(state)) void saveValues(documentId);
      }
    },
    [library, reportedValues, showToast, reportError, setProgress, showMessage],
  );

  useEffect(() => saveOtherForms(undefined), [saveOtherForms]);
  return saveOtherForms;
}
