import { act } from '@testing-library/react-native';

const PROPAGATION_FRAME_COUNT = 5;

/**
 * Waits until a change of a shared value has reached the animated styles and React. Storage and
 * the engine can take any number of frames.
 */
export async function waitForFrames() {
  for (let frameIndex = 0; frameIndex < PROPAGATION_FRAME_COUNT; frameIndex++) {
    // Outside `act`, React renders in time slices, and a slow render outlasts the frames.
    await act(() => new Promise(requestAnimationFrame));
  }
}
