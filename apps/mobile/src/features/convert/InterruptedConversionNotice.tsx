import { useEffect } from 'react';

import { failInterruptedJobs } from '../../library/conversion/conversionJobs';
import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { useDialogs } from '../../ui/overlays/useDialogs';

/** Mounted once at startup. Tells the user about a conversion that closing the app ended. */
export function InterruptedConversionNotice(): null {
  const { library } = useServices();
  const dialogs = useDialogs();

  useEffect(() => {
    async function reportInterruptedJobs(): Promise<void> {
      const inputNames = await failInterruptedJobs(library);
      if (inputNames.length === 0) return;
      const { title, message } = errorMessages.interrupted;
      await dialogs.showMessage({ title, message: `${inputNames.join('\n')}\n\n${message}` });
    }
    reportInterruptedJobs().catch(dialogs.showError);
  }, [library, dialogs]);

  return null;
}
