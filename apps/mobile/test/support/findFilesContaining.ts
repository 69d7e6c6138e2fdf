import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '@paperdesk/test-support/temporaryDirectory';

/** Returns every file under `directory` whose bytes contain `text` as UTF-8 or UTF-16. */
export function findFilesContaining(directory: string, text: string) {
  const patterns = [
    Buffer.from(text),
    Buffer.from(text, 'utf16le'),
    Buffer.from(text, 'utf16le').swap16(),
  ];
  return listFiles(directory).filter((relativePath) => {
    const bytes = readFileSync(path.join(directory, relativePath));
    return patterns.some((pattern) => bytes.includes(pattern));
  });
}
