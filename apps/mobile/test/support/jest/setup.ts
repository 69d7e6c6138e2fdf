import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { assertControlsAccessible } from '../accessibility';
import { installLayoutSimulation } from './layoutSimulation';

// These are the real packages. Outside Jest's sandbox they load once per worker, and see Node's
// globals instead of React Native's polyfills.
jest.mock('heic-convert', () => globalThis.requireOutsideSandbox('heic-convert'));
jest.mock('libsql', () => globalThis.requireOutsideSandbox('libsql'));
jest.mock('sharp', () => globalThis.requireOutsideSandbox('sharp'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// It also reads the clock for every component, and the preset's mock would record each call.
performance.now = Date.now;

// Each of React Native's exports is a getter that calls `require`, which is slow in Jest.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

configure({ asyncUtilTimeout: 60_000 });
setUpTests();
installLayoutSimulation();

beforeEach(() => {
  // Real I/O completes at any time, so React schedules those updates itself, as on a phone.
  // Testing Library still wraps its own events in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  if (!screen.isDetached) assertControlsAccessible();
});
afterEach(() => cleanupAsync());
