import type { OfficeKind } from '@paperdesk/contracts';

import { awaitWrite } from '../../library/files';
import { withStagedFiles } from '../../library/images/stagedFiles';
import { generateFilePath } from '../../library/paths';
import { getSettings } from '../../library/settings';
import { useStackNavigation } from '../../navigation/routes';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { useConfirmUpload } from '../convert/useConfirmUpload';

/** Returns a function that opens the Conversion screen for a file that another app sent. */
export function useConvertIncomingFile(): (file: PickedFile, kind: OfficeKind) => Promise<void> {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const confirmUpload = useConfirmUpload();

  return (incomingFile, kind) =>
    withStagedFiles(library, [incomingFile], async ([file]) => {
      if (file === undefined) return;
      // Until its first-use notice is accepted, the screen itself asks.
      if (getSettings(library).hasAcceptedUploadNotice && !(await confirmUpload([file]))) return;
      // The screen deletes its input, so the file has to outlive this scope.
      const inputPath = generateFilePath(library, 'temporary', 'bin');
      await awaitWrite(platform.fileSystem.moveFile(file.path, inputPath));
      navigation.push('Conversion', { kind, inputPath, inputName: file.name });
    });
}
