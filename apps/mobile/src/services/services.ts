import { createContext, useContext } from 'react';

import type { EngineClient } from '../engine/engineClient';
import type { Library } from '../library/library';
import type { Platform } from '../platform/platform';

export interface Services {
  platform: Platform;
  engine: EngineClient;
  library: Library;
  /** The base URL of the conversion server. */
  serverUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
