import { expect, test } from 'vitest';

import { BROWSER_PAGES, getDifferenceFromPdfium, MAX_MEAN_DIFFERENCE } from '../support/photoPage';
import { setUpWebKitEngine } from '../support/setUpEngine';

const host = await setUpWebKitEngine();

test.each(BROWSER_PAGES)(
  'in WebKit, a page with %s looks as PDFium draws it',
  async (_, options) => {
    expect(await getDifferenceFromPdfium(host, options)).toBeLessThan(MAX_MEAN_DIFFERENCE);
  },
);
