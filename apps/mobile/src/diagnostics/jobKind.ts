import type { EngineMethod, OfficeKind } from '@paperdesk/contracts';

type JobKind = OfficeKind | 'protect' | EngineMethod;

const jobKindsByError = new WeakMap<Error, JobKind>();

/** Records, for the crash report, the kind of job that `error` ended. Returns `error`. */
export function setJobKind(error: unknown, jobKind: JobKind): unknown {
  if (error instanceof Error) jobKindsByError.set(error, jobKind);
  return error;
}

export function getJobKind(error: unknown): JobKind | 'none' {
  return (error instanceof Error && jobKindsByError.get(error)) || 'none';
}
