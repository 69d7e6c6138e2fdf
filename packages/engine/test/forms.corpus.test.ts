import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getPdfToDisplayMatrix, transformRect } from '@paperdesk/geometry';
import { getPixel } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { readValuesWithQpdf } from '@paperdesk/test-support/fieldValues';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { readQpdfJson } from '@paperdesk/test-support/qpdf';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const READ_ONLY_FLAG = 1;
const { engine, resolvePath } = await setUpEngine();

function stageFile(corpusPath) {
  const fileName = path.basename(corpusPath);
  copyFileSync(getCorpusPath(corpusPath), resolvePath(fileName));
  return { path: fileName };
}

const RENDERERS = {
  Poppler: (fileName, pageIndex) => renderWithPoppler(resolvePath(fileName), { pageIndex }),
  MuPDF(fileName, pageIndex) {
    const imagePath = resolvePath(`${fileName}-${pageIndex}-mupdf.png`);
    runCommand('mutool', ['draw', '-o', imagePath, resolvePath(fileName), String(pageIndex + 1)]);
    return decodeImage(imagePath);
  },
  async PDFium(fileName, pageIndex) {
    const imagePath = resolvePath(`${fileName}-${pageIndex}-pdfium.png`);
    const params = { inputFile: { path: fileName }, pageIndex, scale: 1, imageFormat: 'png' };
    writeFileSync(imagePath, (await engine.call('renderPage', params)).imageBase64, 'base64');
    return decodeImage(imagePath);
  },
};

function differsInRect(first, second, { x, y, width, height }) {
  for (let row = Math.ceil(y); row < y + height; row++) {
    for (let column = Math.ceil(x); column < x + width; column++) {
      if (String(getPixel(first, column, row)) !== String(getPixel(second, column, row)))
        return true;
    }
  }
  return false;
}

const forms = listCorpusFiles('pdf').filter(({ traits }) => traits.includes('field-text'));

describe.each(forms)('$path', (file) => {
  const inputFile = stageFile(file.path);
  const [emptyName, filledName] = [`empty-${inputFile.path}`, `filled-${inputFile.path}`];
  let form, textValues, filledValues;

  beforeAll(async () => {
    form = await engine.call('readForm', { inputFile });
    const fields = form.fields.filter(({ isReadOnly }) => !isReadOnly);
    const getValues = (type, getValue) =>
      Object.fromEntries(
        fields
          .filter((field) => field.type === type)
          .map((field, index) => [field.name, getValue(field, index)]),
      );
    textValues = getValues('text', ({ maxLength }, index) => `Ж${index}`.slice(0, maxLength));
    filledValues = { ...textValues, ...getValues('checkbox', () => true) };
    const emptyValues = { ...getValues('text', () => ''), ...getValues('checkbox', () => false) };
    await engine.call('fillForm', { inputFile, fieldValues: emptyValues, outputPath: emptyName });
    await engine.call('fillForm', { inputFile, fieldValues: filledValues, outputPath: filledName });
  });

  test('every text field that qpdf finds editable takes a value', () => {
    const expectedNames = readQpdfJson(file.absolutePath, 'acroform')
      .fields.filter(({ istext, fieldflags }) => istext && !(fieldflags & READ_ONLY_FLAG))
      .map(({ fullname }) => fullname);

    const storedValues = readValuesWithQpdf(resolvePath(filledName));

    expect(new Set(Object.keys(textValues))).toEqual(new Set(expectedNames));
    expect(storedValues).toMatchObject(textValues);
  });

  test.each(Object.entries(RENDERERS))(
    '%s shows every text and check mark',
    async (_name, render) => {
      const { pages } = await engine.call('inspectDocument', { inputFile });
      const widgets = form.widgets.filter(({ fieldName }) => fieldName in filledValues);
      expect(widgets).not.toEqual([]);

      for (const pageIndex of new Set(widgets.map((widget) => widget.pageIndex))) {
        const [empty, filled] = [
          await render(emptyName, pageIndex),
          await render(filledName, pageIndex),
        ];
        const matrix = getPdfToDisplayMatrix(pages[pageIndex]);
        const blankWidgets = widgets
          .filter((widget) => widget.pageIndex === pageIndex)
          .filter(({ rect }) => !differsInRect(empty, filled, transformRect(rect, matrix)));
        expect(blankWidgets.map(({ fieldName }) => fieldName)).toEqual([]);
      }
    },
  );
});

test('a field without /TU gets its label from the XFA template', async () => {
  const inputFile = stageFile('pdf/pdflib-with_xfa_fields.pdf');

  const { fields } = await engine.call('readForm', { inputFile });

  expect(fields[6].label).toBe('Your first name and middle initial.');
  expect(fields.filter(({ label }) => label === '')).toEqual([]);
});

test('the labels of the XFA template survive a save', async () => {
  const inputFile = stageFile('pdf/pdflib-with_xfa_fields.pdf');
  await engine.call('fillForm', { inputFile, fieldValues: {}, outputPath: 'saved.pdf' });

  const form = await engine.call('readForm', { inputFile: { path: 'saved.pdf' } });

  expect(form.xfaKind).toBe('none');
  expect(form.fields[6].label).toBe('Your first name and middle initial.');
});

test('a dynamic XFA form is reported as such', async () => {
  const inputFile = stageFile('pdf/pdfjs-xfa_issue14315.pdf');

  expect((await engine.call('readForm', { inputFile })).xfaKind).toBe('dynamic');
});
