import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { makeMutable } from 'react-native-reanimated';

import { createPageLayout } from '../../src/features/viewer/pageLayout';
import { PageSurface } from '../../src/features/viewer/PageSurface';
import { getDisplayedRect } from './pageViewDriver';

const PAGE_SIZE = { width: 600, height: 800 };
const layout = createPageLayout([PAGE_SIZE], 390);
const sharedViewport = {
  layout: makeMutable(layout),
  size: makeMutable(PAGE_SIZE),
  zoom: makeMutable(1),
  offsetX: makeMutable(0),
  offsetY: makeMutable(0),
};

function createSurface(uri, contentHeight) {
  const contentBounds = { x: 50, y: 50, width: 500, height: contentHeight };
  return (
    <PageSurface
      frame={layout.frames[0]}
      sharedViewport={sharedViewport}
      baseImage={{ request: { pageIndex: 0, scale: 1 }, uri, ...PAGE_SIZE, contentBounds }}
      detailImage={undefined}
    />
  );
}

const listImages = () => screen.UNSAFE_getAllByType(Image);

test('a page image keeps its bounds while one with other margins is decoded', () => {
  render(createSurface('unsigned', 200));
  const [image] = listImages();
  const originalRect = getDisplayedRect(image);

  screen.rerender(createSurface('signed', 700));

  expect(getDisplayedRect(image)).toEqual(originalRect);
});

test('a page image is removed once its replacement is displayed', () => {
  render(createSurface('unsigned', 200));
  screen.rerender(createSurface('signed', 700));

  fireEvent(screen.getByTestId('page-image-0'), 'display');

  expect(listImages().map(({ props }) => props.source.uri)).toEqual(['signed']);
});
