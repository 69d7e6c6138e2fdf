import { copyFileSync } from 'node:fs';

import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { getCoarseDifference } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { createDocumentFromDraft } from '../../src/library/images/createFromDraft';
import { updateSettings } from '../../src/library/settings';
import { setUpTestLibrary } from '../library/testLibrary';
import { addPhotos } from './addPhotos';

const context = setUpTestLibrary();
const heicFiles = listCorpusFiles('images').filter(({ traits }) => traits.includes('heic'));

async function decodeHeic(absolutePath) {
  copyFileSync(absolutePath, context.resolvePath('source.heic'));
  await context.platform.imageConverter.convertToJpeg('source.heic', 'source.jpeg', 90);
  return decodeImage(context.resolvePath('source.jpeg'));
}

test.each(heicFiles)('$path becomes an upright page under a .jpeg name', async (file) => {
  await updateSettings(context.library, { defaultPageSize: 'Fit' });
  await addPhotos(context, [{ path: file.absolutePath, name: 'photo.jpeg' }]);

  const { filePath } = await createDocumentFromDraft(context.library);

  const pdfPath = context.resolvePath(filePath);
  expect(getQpdfWarnings(pdfPath)).toEqual([]);
  const page = renderWithPoppler(pdfPath, { scale: 1 / 8 });
  expect(8 * page.width).toBe(file.exifOrientation > 4 ? file.height : file.width);
  expect(await getCoarseDifference(page, await decodeHeic(file.absolutePath))).toBeLessThan(4);
});
