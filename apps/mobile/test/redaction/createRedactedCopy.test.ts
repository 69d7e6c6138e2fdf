import { dumpSearchableObjects } from '@paperdesk/test-support/objectDump';
import { extractText } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { createRedactedCopy } from '../../src/library/redaction/createRedactedCopy';
import { findTextRegions } from '../../src/library/redaction/findTextRegions';
import { setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();
const COVERED_RECT = { x: 100, y: 100, width: 120, height: 24 };
const OTHER_RECT = { ...COVERED_RECT, y: 200 };
const REGIONS = [{ pageIndex: 0, rect: COVERED_RECT }];

test("the copy's annotations and name lack the text of a covered annotation", async () => {
  const { id } = await context.addDocument({ name: 'Lease_Okafor_2024' });
  await context.addAnnotation(id, { type: 'text', rect: COVERED_RECT, text: 'Okafor' });
  await context.addAnnotation(id, { type: 'note', rect: COVERED_RECT, text: 'confidential' });
  await context.addAnnotation(id, { type: 'note', rect: OTHER_RECT, text: 'Call Okafor' });

  const { document } = await createRedactedCopy(context.library, id, REGIONS);

  const { store } = context.library;
  const copyPath = context.resolvePath(document.filePath);
  expect(document.name).toBe('Lease 2024 (redacted)');
  expect(store.getDocumentRows('annotations', document.id)).toMatchObject([{ text: 'Call ***' }]);
  expect(store.getDocumentRows('annotations', id)).toHaveLength(3);
  expect(extractText(copyPath)).not.toContain('Okafor');
  expect(dumpSearchableObjects(copyPath).match(/okafor|confidential/)).toBeNull();
});

test('a search marks only its match in a text box that the user added', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id, { type: 'text', rect: COVERED_RECT, text: 'Dial Okafor' });
  const { regions } = await findTextRegions(context.library, id, 'okafor');

  const { document } = await createRedactedCopy(context.library, id, regions);

  const text = extractText(context.resolvePath(document.filePath));
  expect(text.match(/Dial|Okafor/g)).toEqual(['Dial']);
  expect(context.library.store.getDocumentRows('annotations', document.id)).toEqual([]);
});

test('a name of the maximum length keeps the suffix that identifies the copy', async () => {
  const { id } = await context.addDocument({ name: 'x'.repeat(300) });
  await context.addAnnotation(id, { type: 'text', rect: COVERED_RECT, text: 'Okafor' });

  const { document } = await createRedactedCopy(context.library, id, REGIONS);

  expect(document.name).toMatch(/x \(redacted\)$/);
});

test('a cancelled redaction changes nothing', async () => {
  const { id } = await context.addDocument();
  const state = context.getState();
  const controller = new AbortController();

  const result = createRedactedCopy(context.library, id, REGIONS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.getState()).toEqual(state);
});
