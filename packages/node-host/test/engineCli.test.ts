import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { repositoryDirectory } from '@paperdesk/test-support/fixtures';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, expect, test } from 'vitest';

const rootDirectory = createTemporaryDirectory('geometry-matrix.pdf');
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function runCli(directory, lines) {
  const options = { cwd: repositoryDirectory, input: lines.join('\n'), encoding: 'utf8' };
  return spawnSync('npm', ['run', '-s', 'engine', '--', directory], options);
}

test('the CLI prints one line for each request and continues after errors', () => {
  const { status, stdout } = runCli(rootDirectory, [
    'not JSON',
    '{"method": "constructor"}',
    '',
    '{"method": "inspectDocument", "params": {"inputFile": {"path": "geometry-matrix.pdf"}}}',
  ]);

  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { error: { code: 'invalid_request' } },
    { error: { code: 'invalid_request', message: 'unknown method constructor' } },
    { result: { pageCount: 8 } },
  ]);
  expect(status).toBe(0);
});

test('the CLI prints its usage if the root directory does not exist', () => {
  const result = runCli(`${rootDirectory}/missing`, []);

  expect(result).toMatchObject({ status: 2, stdout: '', stderr: expect.stringContaining('Usage') });
});
