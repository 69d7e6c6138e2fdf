import { render, screen } from '@testing-library/react-native';

import { Button } from '../../src/ui/Button';
import { useOverlays } from '../../src/ui/overlays/overlayContext';
import { OverlayProvider } from '../../src/ui/overlays/OverlayProvider';
import { pressButton } from '../support/actions';

function HighlightButton({ onUndo }: { onUndo: () => void }) {
  const { showToast } = useOverlays();
  const action = { label: 'Undo', onPress: onUndo };
  return <Button label="Highlight" onPress={() => showToast('Highlighted', action)} />;
}

test("a toast's action runs and hides the toast", async () => {
  let undoCount = 0;
  render(
    <OverlayProvider onError={() => {}}>
      <HighlightButton onUndo={() => undoCount++} />
    </OverlayProvider>,
  );
  await pressButton('Highlight');

  await pressButton('Undo');

  expect(undoCount).toBe(1);
  expect(screen.queryByText('Highlighted')).toBeNull();
});
