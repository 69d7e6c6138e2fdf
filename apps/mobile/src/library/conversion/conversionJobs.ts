import { AppError, getErrorCode, type ErrorCode } from '@paperdesk/contracts';

import {
  assertUploadable,
  requestConversion,
  type ConversionInput,
} from '../../conversion/conversionClient';
import { setJobKind } from '../../diagnostics/jobKind';
import type { UploadOptions } from '../../platform/network';
import { commitChanges } from '../commitChanges';
import { createDocument, type NewDocument } from '../createDocuments';
import type { Library } from '../library';
import { getNameFromFileName } from '../names';
import { deleteRow, putRow, type RowChange } from '../rowChanges';
import type { ConversionJobRow, DocumentRow } from '../schema';
import { getSettings } from '../settings';

type JobOutcome =
  { state: 'done'; resultDocumentId: string } | { state: 'failed'; errorCode: ErrorCode };

/** A finished job keeps no file name, which would outlive the deletion of its document. */
function finishJob(job: ConversionJobRow, outcome: JobOutcome): RowChange {
  return putRow('conversionJobs', { ...job, ...outcome, inputName: '' });
}

function isFinished({ state }: ConversionJobRow): boolean {
  return state === 'done' || state === 'failed';
}

function saveState(
  library: Library,
  job: ConversionJobRow,
  state: ConversionJobRow['state'],
): Promise<void> {
  return commitChanges(library, () => [putRow('conversionJobs', { ...job, state })]);
}

/** Converts `input` and adds the PDF to the library. The input file is kept for a retry. */
export async function runConversionJob(
  library: Library,
  input: ConversionInput & { serverUrl: string },
  options: UploadOptions,
): Promise<DocumentRow> {
  const { platform } = library;
  const { signal } = options;
  const job: ConversionJobRow = {
    id: platform.generateUuid(),
    inputName: input.inputName,
    kind: input.kind,
    state: 'queued',
    errorCode: null,
    resultDocumentId: null,
    startedAt: new Date().toISOString(),
  };
  const newDocument: NewDocument = {
    name: getNameFromFileName(input.inputName),
    source: input.kind,
    getChanges: (resultDocumentId) => [finishJob(job, { state: 'done', resultDocumentId })],
  };

  function onProgress(sentBytes: number, totalBytes: number): void {
    if (library.store.getRow('conversionJobs', job.id)?.state !== 'uploading') return;
    options.onProgress(sentBytes, totalBytes);
    // If this write fails, so does that of the result, which reports the error.
    if (sentBytes === totalBytes) saveState(library, job, 'processing').catch(() => undefined);
  }

  function downloadPdf(outputPath: string): Promise<void> {
    const request = { ...input, installId: getSettings(library).installId, outputPath };
    return requestConversion(platform, request, { signal, onProgress });
  }

  await saveState(library, job, 'queued');
  try {
    await assertUploadable(platform, input.inputPath);
    await saveState(library, job, 'uploading');
    return await createDocument(library, newDocument, downloadPdf, { signal });
  } catch (cause) {
    // `corrupt_file` would attribute a damaged download to the input file.
    const error =
      getErrorCode(cause) === 'corrupt_file'
        ? new AppError('conversion_failed', 'the returned PDF is damaged', { cause })
        : cause;
    const outcome: JobOutcome = { state: 'failed', errorCode: getErrorCode(error) };
    // If this write fails, the next start fails the job.
    await commitChanges(library, () => [finishJob(job, outcome)]).catch(() => undefined);
    throw setJobKind(error, input.kind);
  }
}

/**
 * Fails the jobs that the previous run left unfinished, and returns their input names. Deletes
 * finished jobs. Call it once at startup.
 */
export async function failInterruptedJobs(library: Library): Promise<string[]> {
  const jobs = library.store.getRows('conversionJobs');
  await commitChanges(library, () =>
    jobs.map((job) =>
      isFinished(job)
        ? deleteRow('conversionJobs', job.id)
        : finishJob(job, { state: 'failed', errorCode: 'interrupted' }),
    ),
  );
  return jobs.filter((job) => !isFinished(job)).map((job) => job.inputName);
}
