import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { expect, onTestFinished, test } from 'vitest';

import { listAppModules } from './compileForPhone';
import { findHermesSyntaxErrors, hasHermesCompiler } from './hermesCompiler';
import { findWorkletViolations, listWorklets } from './workletViolations';

const WORKLET_MARKER = /'worklet'|react-native-(reanimated|gesture-handler|worklets)|DragHandlers/;
const modulePaths = listAppModules().filter((filePath) =>
  WORKLET_MARKER.test(readFileSync(filePath, 'utf8')),
);

test('every worklet of the app can run on the UI thread', () => {
  expect(modulePaths.flatMap(listWorklets).length).toBeGreaterThan(50);
  expect(findWorkletViolations(modulePaths)).toEqual([]);
});

test('Hermes compiles the code that the UI thread evaluates', ({ skip }) => {
  skip(!hasHermesCompiler, 'hermesc is not available for this platform');
  const codes = modulePaths.flatMap(listWorklets).map(({ code }) => `(${code});`);

  expect(findHermesSyntaxErrors(codes.join('\n'))).toEqual([]);
});

test.each([
  ['b is not a worklet', `function b() {} function a() { 'worklet'; b(); }`],
  ['b is not a worklet', `const b = () => 1; function a() { 'worklet'; [].map(b); }`],
  ['b is not a worklet', `const b = useCallback(() => 1); useDerivedValue(() => b());`],
  ['setB is not a worklet', `const [b, setB] = useState(); Gesture.Tap().onEnd(() => setB(1));`],
  [
    'getErrorCode is not a worklet',
    `import { getErrorCode } from '@paperdesk/contracts'; useDerivedValue(() => getErrorCode());`,
  ],
  [
    'Keyboard is not a worklet',
    `import { Keyboard } from 'react-native'; Gesture.Tap().onEnd(() => Keyboard.dismiss());`,
  ],
  [
    'onEnd is not a worklet',
    `function a(b) { 'worklet'; b.onStart(); b?.onEnd(); } a({ onStart() { 'worklet'; }, onEnd() {} });`,
  ],
  [
    'b is captured before it is defined',
    `function a() { 'worklet'; b(); } function b() { 'worklet'; }`,
  ],
  [
    'b is captured before it is defined',
    `function useA() { useMemo(() => Gesture.Tap().onEnd(() => b)); const b = 1; }`,
  ],
  ['b is undefined on the UI thread', `const b = 1; function a(c = b) { 'worklet'; return c; }`],
  [
    'a function of the UI thread is scheduled on the JavaScript thread',
    `import { scheduleOnRN } from 'react-native-worklets'; useDerivedValue(() => scheduleOnRN(() => 1));`,
  ],
])('the check reports that %s in: %s', (expectedProblem, source) => {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'sample.ts');
  writeFileSync(filePath, source);

  expect(findWorkletViolations([filePath])).toEqual([`sample.ts: ${expectedProblem}`]);
});
