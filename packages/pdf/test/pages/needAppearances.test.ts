import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { createForm, fillPdf } from '../forms/fillPdf';
import { signPdf } from '../support/pdfFiles';
import { formatText } from '../support/rawPdf';
import { formatForm, mergePdfs, readTrailer } from './assemblePdf';

const WIDGET = '/T(a)/F 4/Rect[50 100 250 200]';
const FLAG = '/NeedAppearances true';
const LONG_TEXT = 'A long street name ';

/** The field has `content` as its stored appearance. */
function createField(entries, { content = '0 0 99 99 re f', form = '' } = {}) {
  const objects = { 7: formatForm(content, '/Resources 5 0 R') };
  const appearance = entries.includes('/Btn') ? '<</Yes 7 0 R>>' : '7 0 R';
  return createForm([`${WIDGET}${entries}/AP<</N ${appearance}>>`], { form, objects });
}

async function fillField(entries, value) {
  return fillPdf(await createField(entries), { a: value });
}

function createFlaggedForm() {
  return createField('/FT/Tx/V(Stored)', { content: '', form: FLAG });
}

test.each(
  Object.entries({
    'a line that is shrunk to fit': () => fillField('/FT/Tx', LONG_TEXT.repeat(3)),
    'lines that are shrunk to fit': () => fillField('/FT/Tx/Ff 4096', LONG_TEXT.repeat(30)),
    'a list that is scrolled to its selection': () =>
      fillField(`/FT/Ch/Opt[${'(a)'.repeat(20)}(b)]`, 'b'),
    'an option label': () => fillField('/FT/Ch/Ff 131072/Opt[[(a)(Label)]]', 'a'),
    'a value whose font is missing': () => fillField('/FT/Tx/DA(/Missing 9 Tf)', 'Ann'),
    'a value whose font is a subset': () =>
      fillField('/FT/Tx/DR<</Font<</F1<</Subtype/TrueType/BaseFont/ABCDEF+Arial>>>>>>', 'Ann'),
    'a formatted value': () => createField('/FT/Tx/V(1)/AA<</F<</S/JavaScript/JS(format)>>>>'),
    'a check mark': () => fillField('/FT/Btn/MK<</CA(4)>>', true),
    'a radio button': () => createField('/FT/Btn/Ff 32768/V/Yes/AS/Yes'),
    'a certificate signature': () => createField('/FT/Sig/V<</Type/Sig>>'),
    'a signature over an opaque field': async () =>
      signPdf(
        await createField('/FT/Tx/MK<</BG[1 1 0]>>', { content: '1 1 0 rg 0 0 300 300 re f' }),
      ),
  }),
)('a merge with a form that has /NeedAppearances keeps %s', async (_name, createInput) => {
  const inputPath = await createInput();

  const outputPath = await mergePdfs([inputPath, await createFlaggedForm()], 1);

  expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toBeNull();
  expect(extractText(outputPath)).toContain('Stored');
});

test.each([
  ['a short line', '/FT/Tx', 'Ann Müller'],
  ['lines that fit', '/FT/Tx/Ff 4096', LONG_TEXT.repeat(3)],
  ['an empty field without a font', '/FT/Tx/DA()', ''],
  ['an empty check box', '/FT/Btn', false],
])('a form that has /NeedAppearances is unchanged beside %s', async (_name, entries, value) => {
  const flaggedPath = await createFlaggedForm();

  const outputPath = await mergePdfs([flaggedPath, await fillField(entries, value)], 1);

  expect(hashPages(outputPath)[0]).toBe(hashPages(flaggedPath)[0]);
});

test('a value that no bundled font covers keeps its stored appearance', async () => {
  const flaggedPath = await createField('/FT/Tx/V<FEFFE000>', {
    content: formatText('Private'),
    form: FLAG,
  });

  const outputPath = await mergePdfs([flaggedPath, await fillField('/FT/Tx', 'Москва')], 1);

  expect(extractText(outputPath)).toMatch(/Private\s+Москва/);
});

test('a form without fields does not pass /NeedAppearances on', async () => {
  const inputPaths = [await createForm([], { form: FLAG }), await fillField('/FT/Tx', 'Ann')];

  const { AcroForm } = readTrailer(await mergePdfs(inputPaths, 1)).Root;

  expect(AcroForm.NeedAppearances).toBeUndefined();
});
