import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { expect, onTestFinished, test, vi } from 'vitest';

import { setUpEngine } from './support/setUpEngine';

const { engine, fileSystem, resolvePath } = await setUpEngine('linked-form-a.pdf');
const PASSWORD = 'abcd1234';
const rect = { x: 100, y: 100, width: 200, height: 20 };
const annotations = [{ pageIndex: 0, type: 'highlight', rect, color: '#FFFF00' }];

encryptWithQpdf(resolvePath('linked-form-a.pdf'), resolvePath('protected.pdf'), PASSWORD);

test.each([
  { path: 'linked-form-a.pdf', password: undefined, copyCount: 1 },
  { path: 'protected.pdf', password: PASSWORD, copyCount: 0 },
])('an edit of $path copies it $copyCount times', async ({ copyCount, ...inputFile }) => {
  const copyFile = vi.spyOn(fileSystem, 'copyFile');
  onTestFinished(() => copyFile.mockRestore());

  await engine.call('flattenAnnotations', { inputFile, annotations, outputPath: 'edited.pdf' });

  expect(copyFile).toHaveBeenCalledTimes(copyCount);
});
