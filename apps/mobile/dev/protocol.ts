import type { ErrorCode } from '@paperdesk/contracts';

export interface PreviewConfig {
  /** The conversion server's address. */
  serverUrl: string;
}

interface CallFailure {
  code?: ErrorCode;
  message: string;
}

/** A call's response is a sequence of these, one JSON text per line. The last has no `progress`. */
export interface CallEvent {
  progress?: [sentBytes: number, totalBytes: number];
  result?: unknown;
  error?: CallFailure;
}
