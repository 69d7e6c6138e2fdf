import type { EngineMethod, EngineResult, ParsedEngineParams } from '@paperdesk/contracts';
import type { Pdfium } from '@paperdesk/pdf/pdfium/pdfium';

/** What a handler can use while it serves one request. */
export interface RequestContext {
  pdfium: Pdfium;
  /** Reads a file under the root directory. The caller must not modify the returned bytes. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Reads a bundled engine asset, such as a font. */
  readAsset(assetName: string): Promise<Uint8Array<ArrayBuffer>>;
  /**
   * Writes the concatenation of `chunks` to `path` and returns its size in bytes. A chunk that is
   * a `subarray` of a `readFile` result is copied natively and does not cross the bridge.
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
