import { startCrashReporting, type ReportError } from '../diagnostics/crashReporting';
import { createEngineClient } from '../engine/engineClient';
import { openLibrary } from '../library/openLibrary';
import type { Platform } from '../platform/platform';
import type { Services } from '../services/services';

export interface AppServices extends Services {
  reportError: ReportError;
}

/** Resolves once the library has loaded. The engine starts with its first request. */
export async function openServices(platform: Platform, serverUrl: string): Promise<AppServices> {
  const { engineTransport: transport, fileSystem, lifecycle } = platform;
  const engine = createEngineClient({ transport, fileSystem, lifecycle });
  const library = await openLibrary(platform, engine);
  return { platform, engine, library, serverUrl, reportError: startCrashReporting(library) };
}
