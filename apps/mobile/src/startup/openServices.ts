import { createEngineClient } from '../engine/engineClient';
import { openLibrary } from '../library/openLibrary';
import type { Platform } from '../platform/platform';
import type { Services } from '../services/services';

/** Resolves once the library has loaded. The engine starts with its first request. */
export async function openServices(platform: Platform, serverUrl: string): Promise<Services> {
  const { engineTransport: transport, fileSystem, lifecycle } = platform;
  const engine = createEngineClient({ transport, fileSystem, lifecycle });
  return { platform, engine, library: await openLibrary(platform, engine), serverUrl };
}
