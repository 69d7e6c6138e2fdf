import { useEffect, useState } from 'react';

import { assertUploadable, type ConversionInput } from '../../conversion/conversionClient';
import { runConversionJob } from '../../library/conversion/conversionJobs';
import { discardFiles } from '../../library/files';
import { useStackNavigation } from '../../navigation/routes';
import { useSettings } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';

type ConversionStatus =
  | { phase: 'checking' | 'notice' }
  | { phase: 'running'; uploadFraction: number }
  | { phase: 'failed'; error: unknown };

/**
 * Converts `input` once the upload notice is accepted, then replaces the screen with the Viewer.
 * Unmounting cancels the job and deletes the input file.
 */
export function useConversion(input: ConversionInput): {
  status: ConversionStatus;
  retryConversion: () => void;
} {
  const { platform, library, serverUrl } = useServices();
  const { hasAcceptedUploadNotice } = useSettings();
  const { reportError } = useOverlays();
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<ConversionStatus>({ phase: 'checking' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function onProgress(sentBytes: number, totalBytes: number): void {
      setStatus({ phase: 'running', uploadFraction: sentBytes / totalBytes });
    }

    async function runAttempt(): Promise<void> {
      if (!hasAcceptedUploadNotice) {
        await assertUploadable(platform, input.inputPath);
        setStatus({ phase: 'notice' });
        return;
      }
      setStatus({ phase: 'running', uploadFraction: 0 });
      const { id } = await runConversionJob(
        library,
        { ...input, serverUrl },
        { signal, onProgress },
      );
      if (signal.aborted) return;
      platform.haptics.playFeedback('success');
      navigation.replace('Viewer', { documentId: id });
    }

    runAttempt().catch((error: unknown) => {
      if (signal.aborted) return;
      reportError(error);
      setStatus({ phase: 'failed', error });
    });
    return () => controller.abort();
  }, [
    attemptIndex,
    hasAcceptedUploadNotice,
    input,
    library,
    navigation,
    platform,
    reportError,
    serverUrl,
  ]);

  useEffect(() => () => void discardFiles(library, [input.inputPath]), [library, input.inputPath]);

  return { status, retryConversion: () => setAttemptIndex(attemptIndex + 1) };
}
