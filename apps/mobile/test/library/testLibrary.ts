import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AnnotationContent } from '@paperdesk/contracts';
import { startEngine } from '@paperdesk/node-host/engineHost';
import { FakeDevice } from '@paperdesk/node-host/fakeDevice';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { createTestPlatform } from '@paperdesk/node-host/testPlatform';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { listFiles } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import type { Library } from '../../src/library/library';
import { openLibrary } from '../../src/library/openLibrary';
import { DATABASE_PATH } from '../../src/library/paths';
import { TABLE_NAMES } from '../../src/library/schema';
import type { Platform } from '../../src/platform/platform';
import { findFilesContaining } from '../support/findFilesContaining';
import { addTestAnnotation } from './addTestAnnotation';
import { importTestPdf, type TestPdf } from './importTestPdf';

/** A form with three pages. */
export const DEFAULT_PDF_PATH = getFixturePath('linked-form-a.pdf');
export const PASSWORD = 'abcd1234';

const isEngineFile = (filePath: string) => filePath.startsWith('engine/');

class TestLibrary {
  readonly testDirectory = mkdtempSync(path.join(tmpdir(), 'paperdesk-library-'));
  readonly documentDirectory = path.join(this.testDirectory, 'documents');
  readonly engineFileSystem = createNodeFileSystem(this.documentDirectory);
  engine: Awaited<ReturnType<typeof startEngine>>;
  device: FakeDevice;
  platform: Platform;
  library: Library;

  resolvePath(relativePath: string) {
    return path.join(this.documentDirectory, relativePath);
  }

  /** Opens the stored library again, after `modifyStorage` has run with the database closed. */
  async restart(modifyStorage?: () => unknown) {
    await this.library.database.close();
    await modifyStorage?.();
    this.library = await openLibrary(this.platform, this.engine);
  }

  addDocument(pdf: Partial<TestPdf> = {}) {
    const defaults = { sourcePath: DEFAULT_PDF_PATH, name: 'Lease' };
    return importTestPdf(this.library, this.documentDirectory, { ...defaults, ...pdf });
  }

  /** Returns the absolute path of a PDF that needs PASSWORD. */
  createProtectedPdf() {
    const outputPath = path.join(this.testDirectory, 'protected.pdf');
    encryptWithQpdf(DEFAULT_PDF_PATH, outputPath, PASSWORD);
    return outputPath;
  }

  addProtectedDocument() {
    return this.addDocument({ sourcePath: this.createProtectedPdf(), password: PASSWORD });
  }

  addAnnotation(documentId: string, fields?: Partial<AnnotationContent>) {
    return addTestAnnotation(this.library, documentId, fields);
  }

  /** Returns the sorted, relative paths of all files but the database and the engine's own. */
  listFiles() {
    return listFiles(this.documentDirectory).filter(
      (filePath) => filePath !== DATABASE_PATH && !isEngineFile(filePath),
    );
  }

  /** Returns the files, the database included, whose bytes contain `text`. */
  findFilesContaining(text: string) {
    return findFilesContaining(this.documentDirectory, text).filter(
      (filePath) => !isEngineFile(filePath),
    );
  }

  /** Returns all rows and file paths, to compare the states before and after an action. */
  getState() {
    const tables = TABLE_NAMES.map((name) => [name, this.library.store.getRows(name)]);
    return { ...Object.fromEntries(tables), files: this.listFiles() };
  }
}

/**
 * Gives each test of the calling file an empty library on the Node adapters and the real engine.
 * Read `library`, `platform` and `device` from the result inside the test.
 */
export function setUpTestLibrary() {
  const context = new TestLibrary();
  beforeAll(async () => {
    mkdirSync(context.documentDirectory);
    context.engine = await startEngine(context.documentDirectory, {
      fileSystem: context.engineFileSystem,
    });
  });
  beforeEach(async () => {
    context.device = new FakeDevice(path.join(context.testDirectory, 'cache'));
    context.platform = createTestPlatform(context.documentDirectory, context.device);
    context.library = await openLibrary(context.platform, context.engine);
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    await context.library.database.close();
    for (const entryName of readdirSync(context.documentDirectory)) {
      if (entryName !== 'engine') rmSync(context.resolvePath(entryName), { recursive: true });
    }
  });
  afterAll(async () => {
    await context.engine.close();
    rmSync(context.testDirectory, { recursive: true });
  });
  return context;
}
