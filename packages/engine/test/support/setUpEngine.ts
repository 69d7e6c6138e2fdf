import { rmSync } from 'node:fs';
import path from 'node:path';
import { createEngineClient } from '@paperdesk/mobile/engine/engineClient';
import { foregroundLifecycle, startEngine } from '@paperdesk/node-host/engineHost';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll } from 'vitest';
import { startWebKitTransport } from './webkitTransport';

async function startWebKitEngine(rootDirectory, { fileSystem }) {
  const transport = await startWebKitTransport(rootDirectory);
  const { call } = createEngineClient({ transport, fileSystem, lifecycle: foregroundLifecycle });
  return { call, close: transport.close };
}

async function setUpHost(startHost, fixtureNames) {
  const rootDirectory = createTemporaryDirectory(...fixtureNames);
  const fileSystem = createNodeFileSystem(rootDirectory);
  const engine = await startHost(rootDirectory, { fileSystem });
  afterAll(async () => {
    await engine.close();
    rmSync(rootDirectory, { recursive: true });
  });
  const resolvePath = (relativePath) => path.join(rootDirectory, relativePath);
  return { engine, fileSystem, rootDirectory, resolvePath };
}

/** Runs an engine in Chromium for the calling test file, in a directory with copies of fixtures. */
export function setUpEngine(...fixtureNames) {
  return setUpHost(startEngine, fixtureNames);
}

export function setUpWebKitEngine(...fixtureNames) {
  return setUpHost(startWebKitEngine, fixtureNames);
}
