import type { PageGeometry, TextMatch } from '@paperdesk/contracts';
import { getPdfToDisplayMatrix, inflateRect, transformRect } from '@paperdesk/geometry';
import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { pageColors } from '../../ui/theme';

/** Orange, so that a match differs from the highlighter's yellow and green. */
const MATCH_COLOR = '#FF9A1F';
const MATCH_OPACITY = 0.45;
/** In points. */
const FRAME_WIDTH = 2;

interface MatchShapesProps {
  page: PageGeometry;
  matches: readonly TextMatch[];
  currentMatch: TextMatch | undefined;
}

/** The Skia nodes of one page's matches. The current one is framed. */
export function MatchShapes({ page, matches, currentMatch }: MatchShapesProps): ReactElement {
  const matrix = getPdfToDisplayMatrix(page);
  function renderRects(shownMatches: readonly TextMatch[]): ReactElement[] {
    return shownMatches
      .flatMap(({ rects }) => rects)
      .map((rect, index) => (
        <Rect key={index} rect={inflateRect(transformRect(rect, matrix), FRAME_WIDTH / 2)} />
      ));
  }
  const framedMatches = matches.filter((match) => match === currentMatch);
  return (
    <>
      <Group color={MATCH_COLOR} opacity={MATCH_OPACITY}>
        {renderRects(matches)}
      </Group>
      <Group color={pageColors.accent} style="stroke" strokeWidth={FRAME_WIDTH} strokeJoin="round">
        {renderRects(framedMatches)}
      </Group>
    </>
  );
}
