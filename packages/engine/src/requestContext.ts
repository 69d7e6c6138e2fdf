import type {
  EngineMethod,
  EngineResult,
  InputFile,
  ParsedEngineParams,
} from '@paperdesk/contracts';
import type { PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';
import type { PageRenderer } from '@paperdesk/pdf/pdfium/pageRenderer';
import type { Pdfium } from '@paperdesk/pdf/pdfium/pdfium';

/** What a handler can use while it serves one request. */
export interface RequestContext {
  pdfium: Pdfium;
  pageRenderer: PageRenderer;
  /**
   * Returns the cached document, which stays open until the request ends. The caller must neither
   * modify nor close it. Its `bytes` count as a `readFile` result.
   */
  openDocument(inputFile: InputFile): Promise<PdfiumDocument>;
  /** Removes the file at `path` from the cache of open documents. */
  evictDocument(path: string): void;
  getFileSize(path: string): Promise<number>;
  /** Reads a file under the root directory. The caller must not modify the returned bytes. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Reads a bundled engine asset, such as a font. */
  readAsset(assetName: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Lets the app copy the file now, for an output that will probably start with all of it. */
  prepareCopy(path: string): void;
  /**
   * Writes the concatenation of `chunks` to `path` and returns its size in bytes. A chunk that is
   * a `subarray` of a `readFile` result is copied natively and does not cross the bridge. The file
   * appears at `path` only after the request has succeeded.
   */
  writeFile(
    path: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ): Promise<number>;
  /** Reports progress and lets other requests run. Throws `cancelled` after a cancellation. */
  reportProgress(completedCount: number, totalCount: number): Promise<void>;
}

export type Handlers<Methods extends EngineMethod> = {
  [M in Methods]: (
    params: ParsedEngineParams<M>,
    context: RequestContext,
  ) => Promise<EngineResult<M>>;
};
