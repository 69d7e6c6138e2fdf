import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { FakeDevice } from '@paperdesk/node-host/fakeDevice';
import { createNodeArchiver } from '@paperdesk/node-host/nodeArchiver';
import { openNodeDatabase } from '@paperdesk/node-host/nodeDatabase';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';

import { createEngineClient } from '../../src/engine/engineClient';
import type { Library } from '../../src/library/library';
import { openLibrary } from '../../src/library/openLibrary';
import { FaultInjector } from './faultInjector';
import { createSimulatedTransport, serializePdf } from './simulatedEnginePage';

const READ_ONLY_STEP = /^(get|list|read|is|SELECT|PRAGMA (integrity_check|user_version$))/;
const OUTPUT_PATH_GETTERS = {
  writeFile: (outputPath) => outputPath,
  appendRanges: (outputPath) => outputPath,
  copyFile: (_sourcePath, outputPath) => outputPath,
  importFile: (_sourceUri, outputPath) => outputPath,
  createArchive: (_sourceDirectory, outputPath) => outputPath,
  extractArchive: (_archivePath, outputDirectory) => outputDirectory,
  uploadFile: ({ responsePath }) => responsePath,
};

/** One run of the app on the storage in `directory`, with real SQLite and real files. */
export class SimulatedProcess {
  readonly injector = new FaultInjector();
  readonly device: FakeDevice;
  readonly platform;
  readonly engine;
  library: Library;
  private readonly databases = [];

  constructor(readonly directory: string) {
    const rootDirectory = this.resolvePath('');
    mkdirSync(rootDirectory, { recursive: true });
    const fileSystem = createNodeFileSystem(rootDirectory);
    this.device = new FakeDevice(path.join(directory, 'cache'));
    this.platform = {
      archiver: this.wrapAdapter(createNodeArchiver(rootDirectory)),
      fileExporter: this.wrapAdapter(this.device.createFileExporter(rootDirectory)),
      fileSystem: { ...this.wrapAdapter(fileSystem), getUri: fileSystem.getUri },
      network: this.wrapAdapter({
        isConnected: async () => true,
        async uploadFile({ responsePath }) {
          await fileSystem.writeFile(responsePath, serializePdf({ pages: ['converted'] }), 'utf8');
          return { status: 200, retryAfter: null };
        },
      }),
      ...this.wrapAdapter({
        openDatabase: async (databasePath) => {
          this.databases.push(await openNodeDatabase(rootDirectory, databasePath));
          return this.wrapAdapter(this.databases.at(-1));
        },
      }),
      generateUuid: randomUUID,
      getLocale: () => ({ languageTag: 'en-GB', regionCode: 'GB' }),
      lifecycle: this.device.lifecycle,
    };
    const transport = createSimulatedTransport(rootDirectory);
    this.engine = createEngineClient({ ...this.platform, transport });
  }

  async openLibrary() {
    this.library = await openLibrary(this.platform, this.engine);
  }

  resolvePath(relativePath: string) {
    return path.join(this.directory, 'app', relativePath);
  }

  getDocument(name: string) {
    return this.library.store.getRows('documents').find((document) => document.name === name);
  }

  createPickedFile(name: string, content: string | Buffer) {
    const absolutePath = path.join(this.directory, randomUUID());
    writeFileSync(absolutePath, content);
    return { name, uri: pathToFileURL(absolutePath).href };
  }

  /** Releases what the operating system releases at an exit. */
  async terminate() {
    // This stops the engine client's timers.
    this.device.setLifecycleState('background');
    await this.injector.waitForStartedCalls();
    for (const database of this.databases) await database.close();
  }

  private wrapAdapter(adapter: object) {
    const wrapMethod =
      (methodName, method) =>
      (...args) => {
        const name = methodName === 'executeSql' ? args[0] : methodName;
        const relativePath = OUTPUT_PATH_GETTERS[methodName]?.(...args);
        const outputPath = relativePath && this.resolvePath(relativePath);
        const step = { name, isReadOnly: READ_ONLY_STEP.test(name), outputPath };
        return this.injector.runStep(step, () => method(...args));
      };
    return Object.fromEntries(
      Object.entries(adapter).map(([name, method]) => [name, wrapMethod(name, method)]),
    );
  }
}

export async function withProcess<Result>(
  directory: string,
  action: (app: SimulatedProcess) => Promise<Result>,
) {
  const app = new SimulatedProcess(directory);
  try {
    return await action(app);
  } finally {
    await app.terminate();
  }
}
