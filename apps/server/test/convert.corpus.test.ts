import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { extractText } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { postDocument, readAsFile, readFailure, savePdf, setUpServer } from './support/client';

const server = setUpServer();
const officeFiles = listCorpusFiles('office').filter((file) => file.kind !== 'other');

test.each(officeFiles.filter((file) => !file.isEncrypted))('converts $path', async (file) => {
  const pdfPath = await savePdf(await postDocument(server, readAsFile(file.absolutePath)));

  expect(getQpdfWarnings(pdfPath)).toEqual([]);
  expect(extractText(pdfPath)).not.toContain('###');
});

test.each(officeFiles.filter((file) => file.isEncrypted))(
  '$path gives encrypted_input',
  async (file) => {
    const response = await postDocument(server, readAsFile(file.absolutePath));

    expect(await readFailure(response)).toEqual({ status: 422, code: 'encrypted_input' });
  },
);
