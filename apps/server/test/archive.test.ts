import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { inspectArchive } from '../src/input/archive';

const UNCOMPRESSED_SIZE_OFFSET = 24;

/** Returns an archive of 1,000,000 zero bytes whose directory declares `declaredBytes`. */
function createArchive(declaredBytes: number) {
  const archive = Buffer.from(zipSync({ 'word/document.xml': new Uint8Array(1_000_000) }));
  archive.writeUInt32LE(
    declaredBytes,
    archive.lastIndexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET,
  );
  return archive;
}

test.each([
  ['expands past 250 MB', 250_000_001, 'too_large'],
  ['understates its expanded size', 10_000, 'unsupported'],
])('refuses an archive that %s', async (_description, declaredBytes, code) => {
  await expect(inspectArchive(createArchive(declaredBytes))).rejects.toMatchObject({ code });
});

test('refuses an archive with more than 10,000 entries', async () => {
  const entries = Array.from({ length: 10_001 }, (_, index) => [index, new Uint8Array()]);
  const archive = Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));

  await expect(inspectArchive(archive)).rejects.toMatchObject({ code: 'too_large' });
});
