// The real provider, over a mock of its native module, posts to a loopback endpoint.
import { randomUUID } from 'node:crypto';

import { AppError } from '@paperdesk/contracts';
import { waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { startCrashReporting } from '../../src/diagnostics/crashReporting';
import { setJobKind } from '../../src/diagnostics/jobKind';
import { putRow } from '../../src/library/rowChanges';
import { createDefaultSettings } from '../../src/library/settings';
import { LibraryStore } from '../../src/library/store';
import { NO_REPLY, startStandInServer } from '../conversion/standInServer';
import { installNativeNetworking } from './nativeNetworking';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The provider reads its native module on import.
NativeModules.RaygunNativeBridge = {
  DEVICE_ID: 'SECRET-device-id',
  getEnvironmentInfo: async () => ({ DeviceName: "SECRET's phone" }),
};
const { createRaygunCrashReporter } = jest.requireActual(
  '../../src/platform/device/raygunCrashReporter',
);

const SETTINGS = createDefaultSettings({ getLocale: () => ({}), generateUuid: randomUUID });
const systemErrorHandler = jest.fn();
let server;

// The provider keeps its first endpoint for the life of the process.
beforeAll(async () => {
  installNativeNetworking();
  server = await startStandInServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  server.requests.length = 0;
  systemErrorHandler.mockClear();
});

function startProcess({ crashReports = true, apiKey = 'key' } = {}) {
  const store = new LibraryStore();
  const setEnabled = (isEnabled) =>
    store.applyChanges([putRow('settings', { ...SETTINGS, crashReports: isEnabled })]);
  setEnabled(crashReports);
  ErrorUtils.setGlobalHandler(systemErrorHandler);
  const crashReporter = createRaygunCrashReporter({
    apiKey,
    endpointUrl: server.url,
    appVersion: '1.2.3',
  });
  return { setEnabled, reportError: startCrashReporting({ store, platform: { crashReporter } }) };
}

function throwUncaughtError(error, isFatal) {
  ErrorUtils.getGlobalHandler()(error, isFatal);
}

/** Sends a marker from a new process, and returns the details of the payloads that preceded it. */
async function collectPayloads() {
  startProcess().reportError(new AppError('interrupted', 'marker'));
  const getPayloads = () => server.requests.map(({ body }) => JSON.parse(body).Details);
  await waitFor(() => expect(getPayloads().at(-1)?.Error.Message).toBe('interrupted'));
  return getPayloads().slice(0, -1);
}

test('a payload has the error code, the job kind, the app version and no other data', async () => {
  const error = new AppError('conversion_failed', 'SECRET.docx\n    at SECRET (a.pdf:1:2)', {
    cause: new Error('password SECRET'),
  });

  startProcess().reportError(setJobKind(error, 'word'));

  expect(await collectPayloads()).toEqual([
    {
      Client: { Name: `raygun4reactnative.${Platform.OS}`, Version: expect.any(String) },
      Environment: { OSVersion: `${Platform.OS} ${Platform.Version}`, UtcOffset: 0 },
      Error: {
        ClassName: 'AppError',
        Message: 'conversion_failed',
        StackString: '',
        StackTrace: expect.any(Array),
      },
      GroupingKey: null,
      Tags: ['nonfatal', 'conversion_failed', 'word'],
      UserCustomData: { severity: 'nonfatal', errorCode: 'conversion_failed', jobKind: 'word' },
      Version: '1.2.3',
    },
  ]);
  expect(server.requests[0].url).toBe('/?apiKey=key');
  expect(String(server.requests[0].body)).not.toContain('SECRET');
});

test("a Hermes stack keeps its positions, without the container's path", async () => {
  const error = new TypeError('SECRET');
  error.stack = `TypeError: SECRET
    at savePage (address at /var/containers/SECRET/Paperdesk.app/main.jsbundle:1:4711)
    at ?anon_0_ (address at index.android.bundle:1:815)
    at tryCallOne (address at InternalBytecode.js:1:1296)
    at forEach (native)`;

  startProcess().reportError(error);

  const [payload] = await collectPayloads();
  expect(payload.Error.StackTrace).toMatchObject([
    { MethodName: 'savePage', LineNumber: 1, ColumnNumber: 4711 },
    { MethodName: '?anon_0_', LineNumber: 1, ColumnNumber: 815 },
  ]);
  expect(JSON.stringify(payload)).not.toContain('SECRET');
});

test.each([
  ['a string', 'SECRET'],
  ['an error with another name', Object.assign(new Error(), { name: 'SECRET' })],
])('throwing %s reveals nothing', async (_description, value) => {
  startProcess();

  throwUncaughtError(value, false);

  const payloads = await collectPayloads();
  expect(payloads).toMatchObject([{ Error: { ClassName: 'Error', Message: 'internal_error' } }]);
  expect(JSON.stringify(payloads)).not.toContain('SECRET');
});

test('a crash is not delayed by an unresponsive endpoint, and is sent at the next start', async () => {
  server.queueReply(NO_REPLY);
  startProcess().reportError(new Error());

  throwUncaughtError(new RangeError(), true);

  expect(systemErrorHandler).toHaveBeenCalledWith(expect.any(RangeError), true);
  const severities = (await collectPayloads()).map(({ Tags }) => Tags[0]);
  expect(severities).toEqual(['nonfatal', 'fatal']);
});

test('nothing that happens while the switch is off is ever sent', async () => {
  const { reportError, setEnabled } = startProcess();
  reportError(new AppError('offline', 'starts the provider'));

  setEnabled(false);
  reportError(new Error());
  throwUncaughtError(new Error(), false);
  throwUncaughtError(new Error(), true);

  expect(await collectPayloads()).toMatchObject([{ Error: { Message: 'offline' } }]);
});

test('a saved crash is discarded if the switch is off at the next start', async () => {
  startProcess();
  throwUncaughtError(new Error(), true);

  startProcess({ crashReports: false });

  expect(await collectPayloads()).toEqual([]);
});

test('a refused report is not stored for a later request', async () => {
  server.queueReply({ status: 429, body: '' });
  await collectPayloads();
  await waitFor(() => expect(server.requests[0].isClosed).toBe(true));
  server.requests.length = 0;

  startProcess().reportError(new AppError('offline', 'succeeds'));
  await waitFor(() => expect(server.requests[0]?.isClosed).toBe(true));

  expect(await collectPayloads()).toHaveLength(1);
});

test('a build without an API key sends nothing', async () => {
  startProcess({ apiKey: '' }).reportError(new Error());

  expect(await collectPayloads()).toEqual([]);
});

test('a repeated error is sent once', async () => {
  const error = new Error();
  const { reportError } = startProcess();

  reportError(error);
  reportError(error);

  expect(await collectPayloads()).toHaveLength(1);
});

test('a cancellation is not sent', async () => {
  startProcess().reportError(new AppError('cancelled', 'signal is aborted'));

  expect(await collectPayloads()).toEqual([]);
});
