import { expect, test } from 'vitest';

import { getEditRisks } from '../../src/library/editRisks';

const ALL = { canModify: true, canAnnotate: true, canFillForms: true, canAssemble: true };
const NONE = { canModify: false, canAnnotate: false, canFillForms: false, canAssemble: false };

test.each([
  ['sign', {}, ['forbidden']],
  ['sign', { canFillForms: true }, []],
  ['fill', { canAnnotate: true }, []],
  ['annotate', { canFillForms: true }, ['forbidden']],
  ['pages', { canAssemble: true }, []],
  ['pages', { canModify: true }, []],
  ['pages', { canAnnotate: true }, ['forbidden']],
  ['rewrite', { canAssemble: true }, ['forbidden']],
])('the edit %s with only the permissions %j has the risks %j', (editKind, granted, expected) => {
  const info = { permissions: { ...NONE, ...granted }, signatureCount: 0 };

  expect(getEditRisks(editKind, info)).toEqual(expected);
});

test.each([
  ['fill', true, []],
  ['sign', true, ['changesSignedContent']],
  ['annotate', true, ['changesSignedContent']],
  ['fill', false, ['invalidatesSignature']],
  ['sign', false, ['invalidatesSignature']],
  ['pages', true, ['invalidatesSignature']],
  ['rewrite', true, ['invalidatesSignature']],
])(
  'the edit %s of a certificate-signed file with supportsIncrementalUpdate %s has the risks %j',
  (editKind, supportsIncrementalUpdate, expected) => {
    const info = { permissions: ALL, signatureCount: 1, supportsIncrementalUpdate };

    expect(getEditRisks(editKind, info)).toEqual(expected);
  },
);

test.each([
  ['fill', 1, ['invalidatesCertification']],
  ['fill', 2, []],
  ['fill', 3, []],
  ['sign', 2, ['invalidatesCertification']],
  ['annotate', 3, ['invalidatesCertification']],
  ['rewrite', 3, ['invalidatesCertification']],
])(
  'the edit %s at certificationLevel %d has the risks %j',
  (editKind, certificationLevel, expected) => {
    const info = { permissions: ALL, signatureCount: 1, supportsIncrementalUpdate: true };

    expect(getEditRisks(editKind, { ...info, certificationLevel })).toEqual(expected);
  },
);
