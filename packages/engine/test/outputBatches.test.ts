import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sendInBatches } from '../src/files/outputBatches';

const source = new Uint8Array(randomBytes(3_000_000));
const getSourcePath = (chunk) => (chunk.buffer === source.buffer ? 'source' : undefined);

function* generateChunks() {
  for (;;) yield new Uint8Array(500_000);
}

async function collectBatches(chunks) {
  const batches = [];
  await sendInBatches(chunks, getSourcePath, async (batch) => batches.push(batch));
  return batches;
}

function decodeBatch({ inlineBase64, ranges }) {
  const inlineBytes = Buffer.from(inlineBase64, 'base64');
  return ranges.map(({ path, offset, length }) =>
    (path ? source : inlineBytes).subarray(offset, offset + length),
  );
}

test('the batches reproduce any mix of source ranges and new bytes', async () => {
  const chunkArbitrary = fc
    .tuple(fc.nat(1_000_000), fc.oneof(fc.nat(8_000), fc.nat(1_500_000)), fc.boolean())
    .map(([offset, length, isCopy]) =>
      source[isCopy ? 'slice' : 'subarray'](offset, offset + length),
    );

  await fc.assert(
    fc.asyncProperty(fc.array(chunkArbitrary), async (chunks) => {
      const output = Buffer.concat((await collectBatches(chunks)).flatMap(decodeBatch));
      expect(output.equals(Buffer.concat(chunks))).toBe(true);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('adjacent source ranges become one range, and their bytes are not sent', async () => {
  const batches = await collectBatches([source.subarray(0, 5_000), source.subarray(5_000)]);

  expect(batches).toEqual([
    { inlineBase64: '', ranges: [{ path: 'source', offset: 0, length: source.length }] },
  ]);
});

test('thousands of small chunks share one batch', async () => {
  const chunks = Array.from({ length: 5_000 }, (_, index) => source.subarray(index, index + 100));

  expect(await collectBatches(chunks)).toHaveLength(1);
});

test('a refused batch stops an endless producer', async () => {
  const refuseBatch = () => Promise.reject(new Error('refused'));

  await expect(sendInBatches(generateChunks(), getSourcePath, refuseBatch)).rejects.toThrow(
    'refused',
  );
});

test('an endless producer waits once four batches are unacknowledged', async () => {
  let batchCount = 0;

  void sendInBatches(generateChunks(), getSourcePath, () => new Promise(() => batchCount++));
  await setImmediate();

  expect(batchCount).toBe(4);
});

test('a refused batch fails the write although later batches are accepted', async () => {
  let batchCount = 0;
  async function refuseFirstBatch() {
    if (batchCount++ === 0) throw new Error('refused');
  }

  await expect(
    sendInBatches([new Uint8Array(1_200_000)], getSourcePath, refuseFirstBatch),
  ).rejects.toThrow('refused');
});
