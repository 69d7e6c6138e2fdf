import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';

import type { Platform } from '../platform/platform';
import { openServices, type AppServices } from './openServices';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; services: AppServices }
  | { status: 'failed'; errorCode: ErrorCode; retry: () => Promise<boolean> };

/**
 * Android mounts the app again in the same process when it recreates the activity. A second library
 * would delete, as unreferenced, the files that the first one is still writing.
 */
const servicesByPlatform = new WeakMap<Platform, Promise<AppServices>>();

export function useStartup(platform: Platform, serverUrl: string): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    async function loadServices(): Promise<boolean> {
      const attempt = servicesByPlatform.get(platform) ?? openServices(platform, serverUrl);
      servicesByPlatform.set(platform, attempt);
      try {
        setStartup({ status: 'ready', services: await attempt });
        return true;
      } catch (error) {
        console.warn(error);
        servicesByPlatform.delete(platform);
        setStartup({ status: 'failed', errorCode: getErrorCode(error), retry: loadServices });
        return false;
      }
    }
    void loadServices();
  }, [platform, serverUrl]);

  return startup;
}
