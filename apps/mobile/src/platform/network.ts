export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts of the multipart form. */
  fields: Record<string, string>;
  /** Sent as the part named `file`. */
  file: { path: string; fileName: string };
  /** The response body is written to this path, whatever the status. */
  responsePath: string;
}

export interface UploadOptions {
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  /** The value of the `Retry-After` header. */
  retryAfter: string | null;
}

export interface Network {
  isConnected(): Promise<boolean>;
  /**
   * Resolves for every HTTP status. Rejects with the code `storage_full` if the response cannot be
   * written, and with any other error if the request fails or is aborted.
   */
  uploadFile(request: UploadRequest, options: UploadOptions): Promise<UploadResponse>;
}
