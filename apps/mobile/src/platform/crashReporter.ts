import { errorCodeSchema } from '@paperdesk/contracts';
import { z } from 'zod';

/** Everything about a failure that may leave the phone. No field holds free text. */
export const crashReportSchema = z.object({
  /** `fatal` ended the app, `render` replaced a screen, and the app continued after `nonfatal`. */
  severity: z.enum(['fatal', 'render', 'nonfatal']),
  errorCode: errorCodeSchema,
  errorName: z.string(),
  jobKind: z.string(),
  /** Positions in the app's bundle, innermost first. */
  stackFrames: z.array(z.object({ functionName: z.string(), line: z.int(), column: z.int() })),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export interface CrashReporter {
  /** Returns at once. A report that cannot be delivered is dropped. */
  sendReport(report: CrashReport): void;
  /** Calls `handler` for each uncaught exception. The app ends after a fatal one. */
  setUncaughtErrorHandler(handler: (error: unknown, isFatal: boolean) => void): void;
  /** Stores one report synchronously, for the next start. */
  saveReport(report: CrashReport): void;
  /** Returns and deletes the stored report. */
  takeSavedReport(): CrashReport | null;
}
