import { readFileSync } from 'node:fs';

import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { measureCornerError } from '@paperdesk/test-support/documentScenes';
import { expect, test } from 'vitest';

import { setUpImageEngine } from '../images/imageEngine';

const { detectCorners } = await setUpImageEngine();

test.each(listCorpusFiles('images').filter(({ documentCorners }) => documentCorners))(
  'the corners of $path are within 3 percent of the diagonal',
  async ({ absolutePath, documentCorners, width, height }) => {
    const corners = await detectCorners(readFileSync(absolutePath));

    expect(measureCornerError(corners, { corners: documentCorners, width, height })).toBeLessThan(
      0.03,
    );
  },
);
