import type { Rect } from '@paperdesk/contracts';
import { getRectCenter } from '@paperdesk/geometry';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { getViewportPoint, tapViewport, waitForFrames } from '../viewer/pageViewDriver';

/** Taps the center of `rect`, which is in display points. */
export async function tapRect(pageIndex: number, rect: Rect, pageWidthPoints: number) {
  await waitForFrames();
  await tapViewport(getViewportPoint(pageIndex, getRectCenter(rect), pageWidthPoints));
}

export async function typeInField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function shareDocument(app) {
  await pressButton('Share');
  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
  return app.device.sharedFiles[0].absolutePath;
}
