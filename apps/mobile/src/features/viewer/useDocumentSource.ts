import {
  getErrorCode,
  type DocumentInfo,
  type ErrorCode,
  type InputFile,
} from '@paperdesk/contracts';
import { useEffect, useMemo, useState } from 'react';

import type { DocumentRow } from '../../library/schema';
import { useInputFile, useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { startCancellableCall } from '../../services/startCancellableCall';
import { useOverlays } from '../../ui/overlays/overlayContext';

/** A document that is open for display. */
export interface DocumentSource {
  document: DocumentRow;
  inputFile: InputFile;
  info: DocumentInfo;
}

type DocumentState =
  | { status: 'loading' | 'locked' }
  | { status: 'failed'; errorCode: ErrorCode; retryLoading?: () => void }
  | { status: 'open'; source: DocumentSource };

type Inspection = Omit<DocumentSource, 'document'> | { errorCode: ErrorCode };

/** After an edit, the previous file remains the source until the new one has been inspected. */
export function useDocumentSource(documentId: string): DocumentState {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const document = useRow('documents', documentId);
  const inputFile = useInputFile(documentId);
  const [inspection, setInspection] = useState<Inspection | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (inputFile === null) {
      setInspection(null);
      return;
    }
    return startCancellableCall(
      (signal) => engine.call('inspectDocument', { inputFile }, { signal, priority: 'high' }),
      (info) => setInspection({ inputFile, info }),
      (error) => {
        reportError(error);
        setInspection({ errorCode: getErrorCode(error) });
      },
    );
  }, [engine, inputFile, attemptCount, reportError]);

  return useMemo((): DocumentState => {
    function retryLoading(): void {
      setInspection(null);
      setAttemptCount((count) => count + 1);
    }
    if (document === undefined) return { status: 'failed', errorCode: 'file_not_found' };
    if (inputFile === null) return { status: 'locked' };
    if (inspection === null) return { status: 'loading' };
    if ('errorCode' in inspection) return { status: 'failed', ...inspection, retryLoading };
    return { status: 'open', source: { document, ...inspection } };
  }, [document, inputFile, inspection]);
}
