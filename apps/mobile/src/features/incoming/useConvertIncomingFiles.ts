import type { OfficeKind } from '@paperdesk/contracts';

import { awaitWrite } from '../../library/files';
import { withStagedFiles } from '../../library/images/stagedFiles';
import type { StagedFile } from '../../library/importPdf';
import { generateFilePath } from '../../library/paths';
import { getSettings } from '../../library/settings';
import { useStackNavigation } from '../../navigation/routes';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';

type ConvertFiles = (files: readonly PickedFile[], firstKind: OfficeKind) => Promise<void>;

/** Returns a function that opens the Conversion screen for the first of `files`. */
export function useConvertIncomingFiles(): ConvertFiles {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();

  /** Opening a file is not consent to upload it. The screen's first-use notice also asks. */
  async function confirmUpload(file: StagedFile, skippedFiles: StagedFile[]): Promise<boolean> {
    const paragraphs = [
      `“${file.name}” is sent to the Paperdesk server, and deleted there as soon as your PDF is ready.`,
    ];
    if (skippedFiles.length > 0) {
      const names = skippedFiles.map(({ name }) => `“${name}”`).join(', ');
      paragraphs.push(
        `Word and Excel files are converted one at a time. Send ${names} again afterwards.`,
      );
    } else if (!getSettings(library).hasAcceptedUploadNotice) {
      return true;
    }
    const message = paragraphs.join('\n\n');
    return dialogs.confirmAction({ title: 'Convert to PDF?', message, confirmLabel: 'Convert' });
  }

  return (files, kind) =>
    withStagedFiles(library, files, async ([file, ...skippedFiles]) => {
      if (file === undefined || !(await confirmUpload(file, skippedFiles))) return;
      // The screen deletes its input, so the file has to outlive this scope.
      const inputPath = generateFilePath(library, 'temporary', 'bin');
      await awaitWrite(platform.fileSystem.moveFile(file.path, inputPath));
      navigation.push('Conversion', { kind, inputPath, inputName: file.name });
    });
}
