import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Raygun, { LogLevel, type CrashReportPayload } from 'raygun4reactnative';

import { crashReportSchema, type CrashReport, type CrashReporter } from '../crashReporter';

interface RaygunOptions {
  /** Without a key, nothing is sent. */
  apiKey: string | undefined;
  /** Defaults to Raygun's own endpoint. */
  endpointUrl: string | undefined;
  appVersion: string;
}

const BUNDLE_NAME = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';

/** The provider's own payload has the device's id, name and locale, so each field is chosen here. */
function rebuildPayload({ OccurredOn, Details }: CrashReportPayload): CrashReportPayload {
  const { stackFrames, errorName, ...labels } = crashReportSchema.parse(Details.UserCustomData);
  return {
    OccurredOn,
    Details: {
      Error: {
        ClassName: errorName,
        Message: labels.errorCode,
        StackString: '',
        StackTrace: stackFrames.map(({ functionName, line, column }) => ({
          FileName: BUNDLE_NAME,
          ClassName: '',
          MethodName: functionName,
          LineNumber: line,
          ColumnNumber: column,
        })),
      },
      Environment: { UtcOffset: 0, OSVersion: `${Platform.OS} ${Platform.Version}` },
      Client: Details.Client,
      Version: Details.Version,
      Tags: Object.values(labels),
      UserCustomData: labels,
      GroupingKey: null,
    },
  };
}

function initializeProvider({ apiKey, endpointUrl, appVersion }: RaygunOptions): void {
  const globalHandler = ErrorUtils.getGlobalHandler();
  Raygun.init({
    apiKey,
    version: appVersion,
    customCrashReportingEndpoint: endpointUrl,
    enableCrashReporting: true,
    // Native and stored reports bypass both `onBeforeSendingCrashReport` and the user's setting.
    disableNativeCrashReporting: true,
    maxErrorReportsStoredOnDevice: 0,
    // This feature replaces the global Promise.
    disableUnhandledPromiseRejectionReporting: true,
    logLevel: LogLevel.off,
    onBeforeSendingCrashReport: rebuildPayload,
  });
  // The provider's handler cannot be turned off, and delays a crash until its request has ended.
  ErrorUtils.setGlobalHandler(globalHandler);
}

/** Starts the provider with the first report. It sends only what `sendReport` receives. */
export function createRaygunCrashReporter(options: RaygunOptions): CrashReporter {
  const savedReportFile = new File(Paths.cache, 'crash-report.json');
  let isInitialized = false;

  async function postReport(report: CrashReport): Promise<void> {
    if (!isInitialized) initializeProvider(options);
    isInitialized = true;
    await Raygun.sendError(new Error(report.errorCode), { customData: report });
  }

  return {
    sendReport(report) {
      if (options.apiKey) postReport(report).catch(console.warn);
    },

    setUncaughtErrorHandler(handler) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal = false) => {
        try {
          handler(error, isFatal);
        } finally {
          previousHandler(error, isFatal);
        }
      });
    },

    saveReport: (report) => savedReportFile.write(JSON.stringify(report)),

    takeSavedReport(): CrashReport | null {
      if (!savedReportFile.exists) return null;
      try {
        const json = savedReportFile.textSync();
        savedReportFile.delete();
        return crashReportSchema.parse(JSON.parse(json));
      } catch {
        // The process can end in the middle of the write.
        return null;
      }
    },
  };
}
