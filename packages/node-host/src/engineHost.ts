import { createEngineClient, type EngineClient } from '@paperdesk/mobile/engine/engineClient';
import type { FileSystem } from '@paperdesk/mobile/platform/fileSystem';
import type { Lifecycle } from '@paperdesk/mobile/platform/lifecycle';

import {
  type ChromiumControls,
  type ChromiumOptions,
  createChromiumTransport,
} from './chromiumTransport';
import { createNodeFileSystem } from './nodeFileSystem';

export type EngineHost = EngineClient & ChromiumControls;

interface HostOptions extends ChromiumOptions {
  /** Replaces the Node adapter, to count or to fail its operations. */
  fileSystem?: FileSystem;
}

export const foregroundLifecycle: Lifecycle = {
  getState: () => 'active',
  addStateListener: () => () => undefined,
  addMemoryWarningListener: () => () => undefined,
};

/** Connects the app's engine client to Chromium. The first call loads the page. */
export async function startEngine(
  rootDirectory: string,
  { fileSystem = createNodeFileSystem(rootDirectory), ...options }: HostOptions = {},
): Promise<EngineHost> {
  const transport = createChromiumTransport(rootDirectory, options);
  const client = createEngineClient({ transport, fileSystem, lifecycle: foregroundLifecycle });
  const { getRendererPid, terminatePage, close } = transport;
  return { ...client, getRendererPid, terminatePage, close };
}
