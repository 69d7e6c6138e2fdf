import { useCallback } from 'react';

import { importPdf, type StagedFile } from '../../library/importPdf';
import { getNameFromFileName } from '../../library/names';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { Task } from '../../ui/overlays/useTask';
import { PasswordSheet } from './PasswordSheet';

type ImportPdf = (
  stagedFile: StagedFile,
  task: Task,
  options?: { staysUnlocked: boolean },
) => Promise<DocumentRow>;

/**
 * Returns a function that imports a PDF and asks for its password if necessary. Pass
 * `staysUnlocked` if the Viewer opens next, so that the user is not asked twice.
 */
export function useImportPdf(): ImportPdf {
  const { library } = useServices();
  const { showSheet } = useOverlays();
  return useCallback(
    (stagedFile, { signal }, options) =>
      importPdf(library, stagedFile, {
        ...options,
        signal,
        requestPassword: (verifyPassword) =>
          showSheet<string>((close) => (
            <PasswordSheet
              documentName={getNameFromFileName(stagedFile.name)}
              verifyPassword={verifyPassword}
              onClose={close}
            />
          )),
      }),
    [library, showSheet],
  );
}
