import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createNameAllocator,
  getExportFileName,
  getNameFromFileName,
  normalizeName,
  parseName,
} from '../../src/library/names';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('a', ' ', '.', '.pdf', '/', '\n', '\u0301', '\ud83d', '\u202E', '😀', '契'),
  ),
  maxLength: 200,
  size: 'max',
});
const nameArbitrary = textArbitrary.map(normalizeName).filter((name) => name !== '');

test.each([
  ['surrounding spaces', '  Lease  ', 'Lease'],
  ['forbidden characters', 'a/b\\c:d*e?f"g<h>i|j', 'abcdefghij'],
  ['a space beside a removed character', '? Lease *', 'Lease'],
  ['control characters', 'Le\u0000as\u007Fe', 'Lease'],
  ['a line break', 'Lease\r\n2026', 'Lease 2026'],
  ['a direction override', 'Lease\u202Efdp.exe', 'Leasefdp.exe'],
  ['a decomposed accent', 'Cafe\u0301', 'Caf\u00E9'],
  ['a typed extension', 'Lease .PDF ', 'Lease'],
  ['a doubled extension', 'Lease.pdf.pdf', 'Lease'],
  ['other periods', 'v1.2.pdf notes', 'v1.2.pdf notes'],
  ['joined emoji', '👩‍👩‍👧 Trip', '👩‍👩‍👧 Trip'],
  ['121 characters', '😀'.repeat(121), '😀'.repeat(120)],
  ['an extension at the length limit', `${'a'.repeat(116)}.pdf copy`, 'a'.repeat(116)],
])('normalizeName handles %s', (_, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each(['', '   ', '/?*', '.pdf', '\u200B\u200D'])('parseName refuses %j', (text) => {
  expect(() => parseName(text)).toThrow(expect.objectContaining({ code: 'invalid_name' }));
});

test.each([
  ['Lease.pdf', 'Lease'],
  ['Budget 2026.XLSX', 'Budget 2026'],
  ['Invoice no. 12', 'Invoice no. 12'],
  ['???.pdf', 'Document'],
])('getNameFromFileName turns %j into %j', (fileName, expectedName) => {
  expect(getNameFromFileName(fileName)).toBe(expectedName);
});

test.each([
  [[], 'Lease'],
  [['Lease'], 'Lease (2)'],
  [['LEASE', 'lease (2)'], 'Lease (3)'],
  [['Lease', 'Lease (3)'], 'Lease (2)'],
])('among %j, the name Lease becomes %j', (existingNames, expectedName) => {
  expect(createNameAllocator(existingNames)('Lease')).toBe(expectedName);
});

test.each([
  ['Lease', 'Lease.pdf'],
  ['.profile', 'profile.pdf'],
  ['..', 'Document.pdf'],
])('getExportFileName turns %j into %j', (name, expectedFileName) => {
  expect(getExportFileName(name, '.pdf')).toBe(expectedFileName);
});

test('normalizeName is idempotent', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(normalizeName(name)).toBe(name);
    }),
    PROPERTY_OPTIONS,
  );
});

test('repeated names become distinct and stay within 120 characters', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const allocateName = createNameAllocator([]);
      const names = Array.from({ length: 12 }, () => allocateName(name));

      expect(new Set(names).size).toBe(12);
      expect(Math.max(...names.map((result) => [...result].length))).toBeLessThanOrEqual(120);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an export file name is one well-formed, visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const fileName = getExportFileName(name, '.pdf');

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(fileName.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an export file name fits in 255 bytes after iOS decomposes it', () => {
  const fileName = getExportFileName('ệ'.repeat(120), '.pdf');

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
});
