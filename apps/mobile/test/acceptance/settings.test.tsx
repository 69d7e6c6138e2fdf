import { statSync } from 'node:fs';
import path from 'node:path';

import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatFileSize } from '../../src/ui/format';
import { pressButton, pressControl } from '../support/actions';
import { findFilesContaining } from '../support/findFilesContaining';
import { renderApp } from '../support/renderApp';
import { renderWithLease } from '../tools/toolActions';

describe('Settings', () => {
  test('changed settings are kept after a restart', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressControl('radio', 'Fit image');
    await pressControl('switch', 'Send crash reports');
    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 67);
    await waitFor(() => {
      expect(findFilesContaining(app.documentDirectory, '"jpgQuality":67')).toHaveLength(1);
      expect(app.listStoredFiles()).toHaveLength(1);
    });

    await app.restart();

    await pressButton('Settings');
    expect(await screen.findByRole('radio', { name: 'Fit image' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();
    expect(screen.getByLabelText('JPG quality')).toHaveAccessibilityValue({ text: '67' });
  });

  test('a screen reader cannot raise the JPG quality past 100', async () => {
    await renderApp();
    await pressButton('Settings');
    const event = { nativeEvent: { actionName: 'increment' } };

    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      fireEvent(await screen.findByLabelText('JPG quality'), 'accessibilityAction', event);
    }

    expect(screen.getByLabelText('JPG quality')).toHaveAccessibilityValue({ text: '100' });
  });

  test('storage used is the size of the stored files', async () => {
    const app = await renderWithLease();
    const expectedBytes = app
      .listStoredFiles()
      .reduce((sum, name) => sum + statSync(path.join(app.documentDirectory, name)).size, 0);

    await pressButton('Settings');

    expect(await screen.findByText(formatFileSize(expectedBytes))).toBeOnTheScreen();
  });

  test('a third-party component shows its license text', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Third-party licenses');

    await pressButton('@cantoo/pdf-lib');

    expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
