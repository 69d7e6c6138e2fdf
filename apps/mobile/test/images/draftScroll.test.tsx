import { renderHook } from '@testing-library/react-native';

import { useDraftScroll } from '../../src/features/create/useDraftScroll';

function createLayoutEvent(y: number, height: number) {
  return { nativeEvent: { layout: { y, height } } };
}

test.each([
  ['an added photo scrolls to the end of the grid', 4, [[{ y: 350 }]]],
  ['a deleted photo does not scroll', 2, []],
  ['the first layout does not scroll', 3, []],
])('%s', (_title, imageCount, expectedCalls) => {
  const { result, rerender } = renderHook(useDraftScroll, { initialProps: 3 });
  const scrollTo = jest.fn();
  result.current.scrollViewRef.current = { scrollTo };
  result.current.scrollViewProps.onLayout(createLayoutEvent(0, 300));
  rerender(imageCount);

  result.current.handleGridLayout(createLayoutEvent(50, 600));

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
