import { readFileSync } from 'node:fs';

import { readValuesWithQpdf } from '@paperdesk/test-support/fieldValues';
import { writeFormFixture } from '@paperdesk/test-support/formFixture';
import { extractText } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import { hasForm } from '../../src/forms/orphanFields';
import { withRawPdf } from '../reading/readPdf';
import { SIGNATURE, transformWithQpdf, writePdf } from '../support/pdfFiles';
import { buildPdf, formatPage, formatStream, writeRawPdf } from '../support/rawPdf';
import { createForm, fillPdf, readPdfForm } from './fillPdf';

const formPath = await writePdf('');
await writeFormFixture(formPath);

const TEXT_WIDGET = '/FT/Tx/T(a)/Rect[10 10 200 30]';
const XFA_OPTIONS = { form: '/XFA 7 0 R', objects: { 7: formatStream('<xdp/>') } };

async function readField(pdfPath, fieldName) {
  return (await readPdfForm(pdfPath)).fields.find(({ name }) => name === fieldName);
}

describe('readForm', () => {
  test.each([
    { name: 'applicant.name', type: 'text', label: 'Full name', value: '' },
    { name: 'Code', isComb: true, maxLength: 4 },
    { name: 'Notes', isMultiline: true },
    { name: 'Consent', type: 'checkbox', value: false },
    { name: 'Plan', type: 'radio', options: [{ value: 'Monthly' }, { value: 'Yearly' }] },
    {
      name: 'Country',
      type: 'dropdown',
      options: [{ value: 'FR', label: 'France' }, { value: 'DE' }],
    },
    { name: 'Extras', type: 'list', isMultiSelect: true, value: [] },
    { name: 'Reference', isReadOnly: true },
    { name: 'Signature', type: 'signature', value: false },
  ])('describes $name', async (expected) => {
    expect(await readField(formPath, expected.name)).toMatchObject(expected);
  });

  test.each([
    ['a UTF-8 string', '/FT/Tx/V<EFBBBF5A6FC3AB>'],
    ['a text stream', '/FT/Tx/V 7 0 R'],
    ['a UTF-8 name', '/FT/Btn/Ff 32768/AS/Zo#C3#AB/AP<</N<</Zo#C3#AB 4 0 R>>>>'],
    ['a Latin-1 name', '/FT/Btn/Ff 32768/AS/Zo#EB/AP<</N<</Zo#EB 4 0 R>>>>'],
  ])('decodes a value that is %s', async (_name, entries) => {
    const objects = { 7: formatStream('Zoë') };

    const pdfPath = await createForm([`/T(a)/Rect[10 10 200 30]${entries}`], { objects });

    expect(await readField(pdfPath, 'a')).toMatchObject({ value: 'Zoë' });
  });

  test.each([
    ['', 'abc'],
    ['/Tabs/C', 'acb'],
    ['/Tabs/S', 'cba'],
    ['/Rotate 90', 'cab'],
  ])('orders the widgets of a page with "%s" as %s', async (page, expected) => {
    const widgets = [
      '/FT/Tx/T(c)/Rect[10 100 90 120]',
      '/FT/Tx/T(b)/Rect[110 200 190 222]',
      '/FT/Tx/T(a)/Rect[10 200 90 220]',
      '/FT/Tx/T(hidden)/Rect[10 10 90 20]/F 2',
    ];

    const form = await readPdfForm(await createForm(widgets, { page }));

    expect(form.widgets.map(({ fieldName }) => fieldName).join('')).toBe(expected);
  });
});

describe('fillForm', () => {
  test.each([
    { name: 'applicant.name', value: 'Zoë (\\) 李', expected: 'Zoë (\\) 李' },
    { name: 'Notes', value: 'one\ntwo', expected: 'one\ntwo' },
    { name: 'Consent', value: true, expected: '/Yes' },
    { name: 'Consent', value: false, expected: '/Off' },
    { name: 'Plan', value: 'Yearly', expected: '/1' },
    { name: 'Country', value: 'DE', expected: 'DE' },
    { name: 'Extras', value: ['Parking', 'Garden'], expected: ['u:Parking', 'u:Garden'] },
  ])('stores $value in $name, which stays editable', async ({ name, value, expected }) => {
    const outputPath = await fillPdf(formPath, { [name]: value });

    expect(getQpdfWarnings(outputPath)).toEqual([]);
    expect(readValuesWithQpdf(outputPath)[name]).toEqual(expected);
    expect(await readField(outputPath, name)).toMatchObject({ value, isReadOnly: false });
  });

  test.each([
    { value: ['B'], expected: undefined },
    { value: ['A', 'B'], expected: '0 1' },
  ])('the list selection $value has the indexes $expected in /I', async ({ value, expected }) => {
    const inputPath = await createForm(['/FT/Ch/Ff 2097152/T(a)/Opt[(A)(B)]/Rect[10 10 200 60]']);

    const outputPath = await fillPdf(inputPath, { a: value });

    expect(/\/I\[(.*?)\]/.exec(readFileSync(outputPath, 'latin1'))?.[1]).toBe(expected);
  });

  test.each([
    [{ missing: 'a' }, 'does not exist'],
    [{ Reference: 'a' }, 'is read-only'],
    [{ Code: '12345' }, 'has maxLength 4'],
    [{ Country: 'Spain' }, 'has no option'],
    [{ Country: ['FR', 'DE'] }, 'takes 1 value'],
    [{ Notes: true }, 'expects a string'],
    [{ Signature: 'a' }, 'is a signature field'],
  ])('rejects %j', async (fieldValues, expected) => {
    await expect(fillPdf(formPath, fieldValues)).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(expected),
    });
  });

  test('rejects a character that no bundled font covers', async () => {
    await expect(fillPdf(formPath, { Notes: '😀' })).rejects.toMatchObject({
      code: 'unsupported_character',
    });
  });

  test('appends an incremental update', async () => {
    const original = readFileSync(formPath);

    const output = readFileSync(await fillPdf(formPath, { Notes: 'a' }));

    expect(output.subarray(0, original.length).equals(original)).toBe(true);
  });

  test.each(['Grace', ''])('replaces an earlier value with "%s"', async (value) => {
    const filledPath = await fillPdf(await createForm([TEXT_WIDGET]), { a: 'Ada' });

    expect(extractText(await fillPdf(filledPath, { a: value })).trim()).toBe(value);
  });

  test('fills every field dictionary that has the name', async () => {
    const inputPath = await createForm([TEXT_WIDGET, '/FT/Tx/T(a)/Rect[10 110 200 130]']);

    expect(extractText(await fillPdf(inputPath, { a: 'Ada' })).match(/Ada/g)).toHaveLength(2);
  });

  test('clearing /NeedAppearances keeps the values of fields that share a name', async () => {
    const copies = ['/V(Ada)/Rect[10 210 200 230]', '/V(Grace)/Rect[10 110 200 130]'];
    const widgets = [...copies.map((entries) => `/FT/Tx/T(b)${entries}`), TEXT_WIDGET];
    const inputPath = await createForm(widgets, { form: '/NeedAppearances true' });

    expect(extractText(await fillPdf(inputPath, { a: 'Joan' }))).toMatch(/Ada\s+Grace\s+Joan/);
  });

  test('selects one of several radio buttons that have no appearances', async () => {
    const widgets = [10, 40].map((x) => `/Parent 7 0 R/Rect[${x} 10 ${x + 20} 30]`);
    const objects = { 7: '<</FT/Btn/Ff 32768/T(a)/Opt[(Tea)(Coffee)]/Kids[10 0 R 11 0 R]>>' };

    const outputPath = await fillPdf(await createForm(widgets, { objects }), { a: 'Coffee' });

    expect(await readField(outputPath, 'a')).toMatchObject({ value: 'Coffee' });
  });

  test('keeps the password of an encrypted form', async () => {
    const inputPath = transformWithQpdf(formPath, ['--encrypt', 'secret', 'owner', '256', '--']);

    const outputPath = await fillPdf(inputPath, { 'applicant.name': 'Ada' }, {}, 'secret');

    expect(extractText(outputPath, { password: 'secret' })).toContain('Ada');
    expect(() => extractText(outputPath)).toThrow();
  });

  test('removes the XFA copy of a hybrid form', async () => {
    const outputPath = await fillPdf(await createForm([TEXT_WIDGET], XFA_OPTIONS), { a: 'Ada' });

    expect(readFileSync(transformWithQpdf(outputPath, ['--qdf']), 'latin1')).not.toContain('/XFA');
  });

  test('rejects a dynamic XFA form', async () => {
    const inputPath = await createForm([], { ...XFA_OPTIONS, catalog: '/NeedsRendering true' });

    await expect(fillPdf(inputPath, { a: 'Ada' })).rejects.toThrow('dynamic XFA');
  });

  test('makesReadOnly leaves only the empty signature field editable', async () => {
    const edit = { signatures: [SIGNATURE], makesReadOnly: true };

    const { fields } = await readPdfForm(await fillPdf(formPath, { Code: '12' }, edit));

    expect(fields.filter(({ isReadOnly }) => !isReadOnly)).toMatchObject([{ name: 'Signature' }]);
    expect(fields[1]).toMatchObject({ value: '12', isComb: true });
  });
});

describe.each([
  ['no /AcroForm', ''],
  ['empty /Fields', '/AcroForm<</Fields[]>>'],
])('a widget in a file with %s', (_name, catalogEntries) => {
  const objects = {
    1: `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    3: formatPage('/Annots[7 0 R]'),
    7: '<</Subtype/Widget/Parent 8 0 R/Rect[10 10 200 30]>>',
    8: '<</FT/Tx/T(a)/Kids[7 0 R]>>',
  };

  test('is detected', () => {
    expect(withRawPdf(objects, hasForm)).toBe(true);
  });

  test('takes a value that qpdf reads', async () => {
    const outputPath = await fillPdf(await writeRawPdf(buildPdf(objects)), { a: 'Ada' });

    expect(getQpdfWarnings(outputPath)).toEqual([]);
    expect(readValuesWithQpdf(outputPath)).toEqual({ a: 'Ada' });
  });
});

test('a file without widgets has no form', () => {
  expect(withRawPdf({}, hasForm)).toBe(false);
});
