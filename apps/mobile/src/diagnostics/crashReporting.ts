import type { Library } from '../library/library';
import { getSettings } from '../library/settings';
import type { CrashReport } from '../platform/crashReporter';
import { createCrashReport } from './createCrashReport';

export type ReportError = (error: unknown, severity?: CrashReport['severity']) => void;

/**
 * Reports uncaught exceptions and the previous run's crash, and returns the function that reports
 * other errors. It takes the open library because nothing is reported until the setting is known.
 */
export function startCrashReporting(library: Library): ReportError {
  const { crashReporter } = library.platform;
  const sentReports = new Set<string>();

  function reportError(error: unknown, severity: CrashReport['severity'] = 'nonfatal'): void {
    const report = createCrashReport(error, severity);
    if (!getSettings(library).crashReports || report.errorCode === 'cancelled') return;
    // The process ends before a request could.
    if (severity === 'fatal') return crashReporter.saveReport(report);

    // One damaged document fails in the same way on each of its pages.
    const reportKey = JSON.stringify(report);
    if (!sentReports.has(reportKey)) crashReporter.sendReport(report);
    sentReports.add(reportKey);
  }

  const savedReport = crashReporter.takeSavedReport();
  if (savedReport && getSettings(library).crashReports) crashReporter.sendReport(savedReport);
  crashReporter.setUncaughtErrorHandler((error, isFatal) =>
    reportError(error, isFatal ? 'fatal' : 'nonfatal'),
  );
  return (error, severity) => {
    console.warn(error);
    reportError(error, severity);
  };
}
