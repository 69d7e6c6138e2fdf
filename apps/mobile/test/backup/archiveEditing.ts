import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeArchiver } from '@paperdesk/node-host/nodeArchiver';

import { MANIFEST_PATH } from '../../src/library/backup/manifest';

/** Each function here returns an edit that rewrites the archive at an absolute path. */
export function editEntries(editDirectory: (directory: string) => void) {
  return async (archivePath: string) => {
    const directory = path.join(path.dirname(archivePath), randomUUID());
    const archiver = createNodeArchiver(directory);
    await archiver.extractArchive(archivePath, directory);
    editDirectory(directory);
    await archiver.createArchive(directory, archivePath);
  };
}

export function editManifest(mutateManifest: (manifest) => unknown) {
  return editEntries((directory) => {
    const manifestPath = path.join(directory, MANIFEST_PATH);
    const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
    mutateManifest(manifest);
    writeFileSync(manifestPath, JSON.stringify(manifest));
  });
}

export function editBytes(transformBytes: (bytes: string) => string) {
  return async (archivePath: string) =>
    writeFileSync(archivePath, transformBytes(readFileSync(archivePath, 'latin1')), 'latin1');
}

/** Adds an entry whose name a ZIP writer would refuse. */
export function addRawEntry(entryName: string) {
  const placeholder = 'x'.repeat(entryName.length);
  return async (archivePath: string) => {
    await editEntries((directory) => writeFileSync(path.join(directory, placeholder), 'added'))(
      archivePath,
    );
    await editBytes((bytes) => bytes.replaceAll(placeholder, entryName))(archivePath);
  };
}
