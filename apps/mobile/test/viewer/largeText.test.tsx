import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openForm, typeName } from '../forms/formFixture';
import { pressButton } from '../support/actions';

const defaultWindow = Dimensions.get('window');

beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
afterAll(() => Dimensions.set({ window: defaultWindow }));

test.each([
  { buttonNames: ['Annotate'], expectedTexts: ['Drag on text', 'Flatten'] },
  { buttonNames: ['Sign'], expectedTexts: ['Tap one to place it', 'New'] },
  { buttonNames: ['More actions', 'Redact'], expectedTexts: ['Drag to mark', 'Save copy'] },
  { buttonNames: ['Export images'], expectedTexts: ['Save'] },
])(
  'at twice the font size, $buttonNames shows $expectedTexts',
  async ({ buttonNames, expectedTexts }) => {
    await openForm();

    for (const name of buttonNames) await pressButton(name);

    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('at twice the font size, the field bar closes with its icon', async () => {
  await openForm();
  await typeName();

  await pressButton('Done');

  expect(await screen.findByText('1 field changed')).toBeOnTheScreen();
});
