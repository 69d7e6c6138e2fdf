import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PAGE_GAP } from '../../src/features/viewer/pageLayout';
import { tapFirstPage, waitForViewer } from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { typeText } from '../support/typeText';
import { waitForFrames } from '../support/waitForFrames';
import { getViewportPoint } from '../viewer/pageViewDriver';
import { findPageIndicator, goToPage, pressMenuItem } from '../viewer/viewerActions';
import { DP_PER_POINT, openReport, PAGE_WIDTH } from './reportFixture';
import { getCellCenter, LINK_ROWS, OUTLINE_ITEM_COUNT } from './reportPdf';

describe('links', () => {
  test('an internal link scrolls its destination to the top', async () => {
    await openReport();

    await tapFirstPage(getCellCenter(2, LINK_ROWS.page));

    await findPageIndicator(5);
    await waitForFrames();
    expect(getViewportPoint(4, [0, 100], PAGE_WIDTH)[1]).toBeCloseTo(PAGE_GAP + 24 * DP_PER_POINT);
  });

  test.each([
    { button: 'Open', openedUrls: ['https://example.com/lease?id=4'] },
    { button: 'Cancel', openedUrls: [] },
  ])('after its address is shown, $button opens $openedUrls', async ({ button, openedUrls }) => {
    const { device } = await openReport();
    await tapFirstPage(getCellCenter(2, LINK_ROWS.website));
    await screen.findByText('https://example.com/lease?id=4');

    await pressButton(button);

    await waitForViewer();
    expect(device.openedUrls).toEqual(openedUrls);
  });

  test('a link with another scheme is refused', async () => {
    const { device } = await openReport();

    await tapFirstPage(getCellCenter(2, LINK_ROWS.script));

    await screen.findByText("This link can't be opened");
    expect(device.openedUrls).toEqual([]);
  });
});

describe('Contents', () => {
  test('goes to the page of an item', async () => {
    await openReport();
    await pressMenuItem('Contents');

    await pressButton('Section 3, page 3');

    expect(await findPageIndicator(3)).toBeOnTheScreen();
  });

  test('Extract chapter copies the current chapter', async () => {
    const app = await openReport();
    await goToPage(3);
    await pressMenuItem('Contents');

    await pressButton('Extract chapter');
    await pressButton('Open');

    await screen.findByRole('heading', { name: 'Report (page 3)' });
    expect(extractText(await shareDocument(app)).trim()).toBe('Clause 3: DEPOSIT');
  });

  test('Extract chapter includes unsaved form values', async () => {
    const app = await openReport(getFixturePath('linked-form-a.pdf'));
    await pressButton('Fill in');
    await typeText(/^name$/i, 'Lovelace');
    await pressMenuItem('Contents');

    await pressButton('Extract chapter');
    await pressButton('Open');

    await screen.findByRole('heading', { name: /^Report \(page/ });
    expect(extractText(await shareDocument(app))).toContain('Lovelace');
  });

  test('mounts only part of a long outline', async () => {
    await openReport();

    await pressMenuItem('Contents');

    const rows = await screen.findAllByLabelText(/^Section/);
    expect(rows.length).toBeLessThan(OUTLINE_ITEM_COUNT / 4);
  });
});

describe('a screen reader', () => {
  const setEnabled = (isEnabled) =>
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
  beforeEach(() => void setEnabled(true));
  afterEach(() => void setEnabled(false));

  async function activateElement(role, name) {
    fireEvent(await screen.findByRole(role, { name }), 'accessibilityAction');
  }

  test('reads a paragraph', async () => {
    await openReport();

    expect(await screen.findByLabelText(/^The deposit is .* of the lease\.$/)).toBeOnTheScreen();
  });

  test('continues to later pages', async () => {
    await openReport();

    await activateElement('button', 'Go to page 3');

    expect(await screen.findByLabelText('Clause 3: DEPOSIT')).toBeOnTheScreen();
  });

  test('follows a link by its text', async () => {
    await openReport();

    await activateElement('link', 'See the terms');

    expect(await findPageIndicator(5)).toBeOnTheScreen();
  });
});

test('Print sends the document to the print dialog', async () => {
  const { device } = await openReport();

  await pressMenuItem('Print');

  await waitFor(() => expect(device.printedFiles).toMatchObject([{ fileName: 'Report.pdf' }]));
});
