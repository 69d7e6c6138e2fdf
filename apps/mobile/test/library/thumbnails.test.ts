import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { describe, expect, test } from 'vitest';

import { commitChanges } from '../../src/library/commitChanges';
import { deleteDocuments } from '../../src/library/deleteDocuments';
import { getDocument } from '../../src/library/documents';
import { protectDocument } from '../../src/library/protection/documentProtection';
import { renameDocument } from '../../src/library/renameDocument';
import { putRow } from '../../src/library/rowChanges';
import { addMissingThumbnail, refreshThumbnail } from '../../src/library/thumbnails';
import { PASSWORD, setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();

test('refreshThumbnail replaces the thumbnail with one that has the annotations', async () => {
  const original = await context.addDocument();
  const originalImage = await decodeImage(context.resolvePath(original.thumbnailPath));
  await context.addAnnotation(original.id);

  await refreshThumbnail(context.library, original.id);

  const { thumbnailPath } = getDocument(context.library, original.id);
  const image = await decodeImage(context.resolvePath(thumbnailPath));
  expect(findChangedRect(originalImage, image, 30)).not.toBeNull();
  expect(context.listFiles()).toEqual([original.filePath, thumbnailPath]);
});

test('refreshThumbnail keeps updatedAt', async () => {
  const { id, updatedAt } = await context.addDocument();

  await refreshThumbnail(context.library, id);

  expect(getDocument(context.library, id).updatedAt).toBe(updatedAt);
});

describe('addMissingThumbnail', () => {
  const listThumbnails = () => context.listFiles().filter((path) => path.endsWith('.jpg'));

  async function addDocumentWithoutThumbnail() {
    const document = { ...(await context.addDocument()), thumbnailPath: null };
    await commitChanges(context.library, () => [putRow('documents', document)]);
    return document.id;
  }

  test('does not delay a rename behind the thumbnail of another document', async () => {
    const ids = [await addDocumentWithoutThumbnail(), await addDocumentWithoutThumbnail()];
    const thumbnails = Promise.all(ids.map((id) => addMissingThumbnail(context.library, id)));

    await renameDocument(context.library, ids[1], 'Renamed');

    expect(getDocument(context.library, ids[0]).thumbnailPath).toBeNull();
    await thumbnails;
  });

  test('continues after the failure of another document', async () => {
    const ids = [await addDocumentWithoutThumbnail(), await addDocumentWithoutThumbnail()];
    await context.platform.fileSystem.deletePath(getDocument(context.library, ids[0]).filePath);

    await Promise.allSettled(ids.map((id) => addMissingThumbnail(context.library, id)));

    expect(listThumbnails()).toEqual([getDocument(context.library, ids[1]).thumbnailPath]);
  });

  test.each([
    ['protected', (id) => protectDocument(context.library, id, PASSWORD)],
    ['deleted', (id) => deleteDocuments(context.library, [id])],
  ])('leaves no image of a document that is %s meanwhile', async (_state, runOperation) => {
    const id = await addDocumentWithoutThumbnail();

    await Promise.all([addMissingThumbnail(context.library, id), runOperation(id)]);

    expect(listThumbnails()).toEqual([]);
  });
});
