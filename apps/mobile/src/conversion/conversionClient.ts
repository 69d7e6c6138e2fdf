import {
  AppError,
  CLIENT_TIMEOUT_SECONDS,
  CONVERT_PATH,
  INSTALL_ID_HEADER,
  MAX_UPLOAD_BYTES,
  type ConvertFields,
  type OfficeKind,
} from '@paperdesk/contracts';

import type { UploadOptions, UploadRequest, UploadResponse } from '../platform/network';
import type { Platform } from '../platform/platform';
import { assertPdfResponse } from './conversionResponse';

type ClientPlatform = Pick<Platform, 'fileSystem' | 'network' | 'getLocale'>;

/** A Word or Excel file in private storage. */
export interface ConversionInput {
  kind: OfficeKind;
  inputPath: string;
  inputName: string;
}

interface ConversionRequest extends ConversionInput {
  serverUrl: string;
  installId: string;
  outputPath: string;
}

async function assertConnected({ network }: ClientPlatform): Promise<void> {
  if (!(await network.isConnected())) throw new AppError('offline', 'no network connection');
}

/** Throws the errors that are known without contacting the server. */
export async function assertUploadable(platform: ClientPlatform, inputPath: string): Promise<void> {
  const sizeBytes = await platform.fileSystem.getFileSize(inputPath);
  if (sizeBytes === null) throw new AppError('file_not_found', 'no file at inputPath');
  if (sizeBytes === 0) throw new AppError('unsupported', 'input is empty');
  if (sizeBytes > MAX_UPLOAD_BYTES) throw new AppError('too_large', `input has ${sizeBytes} bytes`);
  await assertConnected(platform);
}

/** Dates and numbers follow the phone's region, which can differ from that of its language. */
function getAcceptLanguage(platform: ClientPlatform): string {
  const { languageTag, regionCode } = platform.getLocale();
  return regionCode === null ? languageTag : `${languageTag.split('-')[0]}-${regionCode}`;
}

async function uploadWithTimeout(
  platform: ClientPlatform,
  request: UploadRequest,
  { signal, onProgress }: UploadOptions,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const timer = setTimeout(abortUpload, CLIENT_TIMEOUT_SECONDS * 1_000);
  function abortUpload(): void {
    clearTimeout(timer);
    controller.abort();
  }
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) abortUpload();
  try {
    return await platform.network.uploadFile(request, { signal: controller.signal, onProgress });
  } catch (cause) {
    if (signal.aborted) throw new AppError('cancelled', 'signal is aborted');
    if (cause instanceof AppError) throw cause;
    const hasTimedOut = controller.signal.aborted;
    await assertConnected(platform);
    throw hasTimedOut
      ? new AppError('conversion_timeout', `no response in ${CLIENT_TIMEOUT_SECONDS} s`)
      : new AppError('server_unreachable', 'request failed', { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortUpload);
  }
}

/** Writes the converted PDF to `outputPath`. After a failure, the caller deletes that path. */
export async function requestConversion(
  platform: ClientPlatform,
  request: ConversionRequest,
  options: UploadOptions,
): Promise<void> {
  const upload: UploadRequest = {
    url: request.serverUrl.replace(/\/+$/, '') + CONVERT_PATH,
    headers: {
      [INSTALL_ID_HEADER]: request.installId,
      'Accept-Language': getAcceptLanguage(platform),
    },
    fields: { kind: request.kind } satisfies ConvertFields,
    file: { path: request.inputPath, fileName: request.inputName },
    responsePath: request.outputPath,
  };
  const response = await uploadWithTimeout(platform, upload, options);
  await assertPdfResponse(platform.fileSystem, response, request.outputPath);
}
