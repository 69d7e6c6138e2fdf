import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FakeDevice } from '@paperdesk/node-host/fakeDevice';
import { createTestPlatform } from '@paperdesk/node-host/testPlatform';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';

const testDirectory = createTemporaryDirectory();
afterAll(() => rmSync(testDirectory, { recursive: true }));

function writeSourceFile({ name, content }) {
  const sourcePath = path.join(testDirectory, randomUUID());
  writeFileSync(sourcePath, content);
  return { path: sourcePath, name };
}

/** The Node adapters and stand-ins that the screen tests use. */
export function createStandInDriver() {
  const device = new FakeDevice(testDirectory);
  return {
    platform: createTestPlatform(mkdtempSync(path.join(testDirectory, 'documents-')), device, {}),
    state: device,
    openedUrls: device.openedUrls,
    selectFiles(files) {
      const sourceFiles = files.map(writeSourceFile);
      device.queueFiles(...sourceFiles);
      device.queuePhotos(...sourceFiles);
      device.queueCameraPhoto(sourceFiles[0]);
    },
    setPendingPhoto: async (photo) => void (device.pendingPhotos = [writeSourceFile(photo)]),
    deliverFile: (file) => device.deliverFiles(writeSourceFile(file)),
    getReceivedFiles: () =>
      [device.sharedFiles, device.savedFiles, device.savedPhotos, device.printedFiles]
        .flat()
        .map((file) => ({ name: file.fileName, content: readFileSync(file.absolutePath, 'utf8') })),
    setLifecycleState: (state) => device.setLifecycleState(state),
    emitMemoryWarning: () => device.emitMemoryWarning(),
  };
}
