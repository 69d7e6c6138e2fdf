import { expectDrawnCells, reportPath } from '../reading/reportFixture';
import { getCellCenter } from '../reading/reportPdf';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { waitForFrames } from '../support/waitForFrames';
import { openDocument } from '../viewer/viewerActions';
import { dragOnPage, findDrawnRect, selectTool, startAnnotating } from './annotateActions';

function waitForPageText({ engineTransport }) {
  const loadPage = engineTransport.loadPage.bind(engineTransport);
  return new Promise((resolve) => {
    const spy = jest.spyOn(engineTransport, 'loadPage').mockImplementation((listener) => {
      spy.mockRestore();
      function onMessage(message) {
        listener.onMessage(message);
        if (message.includes('wordBoundaries')) resolve();
      }
      loadPage({ ...listener, onMessage });
    });
  });
}

async function highlightCells(first, last) {
  const app = await renderApp({ documents: [{ sourcePath: reportPath, name: 'Report' }] });
  const pageText = waitForPageText(app.platform);
  await app.restart();
  await openDocument('Report');
  await startAnnotating();
  await selectTool('Highlighter');
  await pageText;
  await waitForFrames();
  await dragOnPage(0, [getCellCenter(...first), getCellCenter(...last)]);
}

test('the highlighter snaps to whole words', async () => {
  await highlightCells([6, 0.3], [16, -0.3]);

  await expectDrawnCells(0, [4, 0], [17, 0]);
});

test('the highlighter follows the text onto the next line', async () => {
  await highlightCells([20, 0], [3, 1]);

  await expectDrawnCells(0, [0, 0], [31, 1]);
});

test('the highlighter adds several lines as one undo step', async () => {
  await highlightCells([20, 0], [3, 1]);

  await pressButton('Undo');

  expect(await findDrawnRect(0)).toBeNull();
});
