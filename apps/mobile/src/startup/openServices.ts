import { startCrashReporting, type ReportError } from '../diagnostics/crashReporting';
import { createEngineClient, type EngineClient } from '../engine/engineClient';
import { openLibrary } from '../library/openLibrary';
import type { Platform } from '../platform/platform';
import type { Services } from '../services/services';

export interface AppServices extends Services {
  reportError: ReportError;
}

const enginesByPlatform = new WeakMap<Platform, EngineClient>();

/** A transport has one page, so recovery and every start-up attempt share one client. */
export function getEngineClient(platform: Platform): EngineClient {
  const { engineTransport: transport, fileSystem, lifecycle } = platform;
  const engine =
    enginesByPlatform.get(platform) ?? createEngineClient({ transport, fileSystem, lifecycle });
  enginesByPlatform.set(platform, engine);
  return engine;
}

/** Resolves once the library has loaded, without waiting for the engine. */
export async function openServices(platform: Platform, serverUrl: string): Promise<AppServices> {
  const engine = getEngineClient(platform);
  const library = await openLibrary(platform, engine);
  return { platform, engine, library, serverUrl, reportError: startCrashReporting(library) };
}
