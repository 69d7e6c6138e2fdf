import { useWindowDimensions } from 'react-native';

/** The upper bound of Material Design's compact height class. */
const SHORT_WINDOW_HEIGHT = 480;

/** Returns true on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_HEIGHT && width > SHORT_WINDOW_HEIGHT;
}
