import { expect, test } from 'vitest';

import { searchDocuments, sortDocuments } from '../../src/library/documentQueries';

const createDocuments = (names) => names.map((name) => ({ name }));
const getNames = (documents) => documents.map(({ name }) => name);

test.each([
  ['cafe', 'Café receipt'],
  ['CAFÉ', 'Cafe receipt'],
  ['cafe\u0301', 'Café receipt'],
  ['strasse', 'Hauptstraße 5'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İSTANBUL'],
  ['hop dong', 'Hợp đồng'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['ann’s', "Ann's lease"],
  ['  2026   lease ', 'Lease March 2026'],
  ['٢٠٢٦', 'Lease 2026'],
  ['“lease”', 'Lease'],
  ['lease.pdf', 'Lease'],
  ['(2)', 'Lease (2)'],
  ['契約', '賃貸契約書'],
  ['', 'Lease'],
])('the query %j finds %j', (query, name) => {
  expect(getNames(searchDocuments(createDocuments([name]), query))).toEqual([name]);
});

test.each([
  ['lease 2025', 'Lease 2026'],
  ['l.ase', 'Lease'],
  ['कल', 'काल'],
])('the query %j does not find %j', (query, name) => {
  expect(searchDocuments(createDocuments([name]), query)).toEqual([]);
});

test('sorting by name ignores case and accents, and orders numbers by value', () => {
  const documents = createDocuments(['Zoo', 'Scan 10', 'éclair', 'Scan 9', 'Fee', 'apple']);

  expect(getNames(sortDocuments(documents, 'name'))).toEqual([
    'apple',
    'éclair',
    'Fee',
    'Scan 9',
    'Scan 10',
    'Zoo',
  ]);
});

test('sorting by date puts the newest first and keeps the order of equal dates', () => {
  const documents = [
    { name: 'Old', updatedAt: '2025-12-31T23:59:59.999Z' },
    { name: 'Part 1', updatedAt: '2026-01-01T00:00:00.000Z' },
    { name: 'Part 2', updatedAt: '2026-01-01T00:00:00.000Z' },
  ];

  expect(getNames(sortDocuments(documents, 'date'))).toEqual(['Part 1', 'Part 2', 'Old']);
});
