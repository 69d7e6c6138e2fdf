import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { expect, onTestFinished, test } from 'vitest';

import { embeddedComponents } from '../../scripts/licenses/embeddedComponents';
import { createLicenseList, LICENSE_LIST_PATH } from '../../scripts/licenses/licenseList';
import { getStandardText } from '../../scripts/licenses/licensePolicy';
import { listShippedPackages } from '../../scripts/licenses/shippedPackages';

const storedList = JSON.parse(readFileSync(LICENSE_LIST_PATH, 'utf8'));
const listedNames = storedList.components.map(({ name }) => name);

test('the stored license list matches the shipped packages', async () => {
  const expectedList = createLicenseList(await listShippedPackages());

  expect(storedList, 'Run `npm run licenses -w apps/mobile`').toEqual(expectedList);
});

test('every package in embeddedComponents is shipped', () => {
  expect(listedNames).toEqual(expect.arrayContaining(Object.keys(embeddedComponents)));
});

test.each([
  ['tinybase', true],
  ['@cantoo/pdf-lib', true],
  ['@expo-google-fonts/noto-sans', true],
  ['FreeType', true],
  ['expo-dev-launcher', true],
  ['fastify', false],
  ['@expo/cli', false],
])('the license list includes %s: %s', (name, expected) => {
  expect(listedNames.includes(name)).toBe(expected);
});

test('the standard ISC text names no copyright holder', () => {
  expect(getStandardText('ISC')).not.toMatch(/^Copyright/m);
});

test.each(['GPL-3.0-only', 'MIT AND AGPL-3.0-or-later', 'SEE LICENSE IN EULA', undefined])(
  'createLicenseList refuses a package with the license %s',
  (license) => {
    const directory = createTemporaryDirectory();
    onTestFinished(() => rmSync(directory, { recursive: true }));
    writeFileSync(
      path.join(directory, 'package.json'),
      JSON.stringify({ name: 'sample', license }),
    );

    expect(() => createLicenseList([directory])).toThrow(`sample has the license ${license}`);
  },
);
