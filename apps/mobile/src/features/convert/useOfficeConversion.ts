import type { OfficeKind } from '@paperdesk/contracts';

import { awaitWrite } from '../../library/files';
import { generateFilePath } from '../../library/paths';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useTask } from '../../ui/overlays/useTask';
import { OFFICE_KINDS } from './officeKinds';

/** Returns the function that opens the file picker and then the Conversion screen. */
export function useOfficeConversion(): (kind: OfficeKind) => void {
  const { platform, library } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTask();

  return (kind) =>
    runTask(async (task) => {
      const { mimeTypes } = OFFICE_KINDS[kind];
      const [file] = await platform.filePicker.pickFiles({ mimeTypes, allowMultiple: false });
      if (file === undefined) return;
      const inputPath = generateFilePath(library, 'temporary', 'bin');
      // On Android, the copy downloads a file that is in cloud storage.
      task.showProgress('Opening…');
      await awaitWrite(platform.fileSystem.importFile(file.uri, inputPath));
      navigation.navigate('Conversion', { kind, inputPath, inputName: file.name });
    });
}
