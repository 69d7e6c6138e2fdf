import { BYTES_PER_MEGABYTE, type FileLocation, type InputFile } from '@paperdesk/contracts';
import { openDocument, type PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';
import type { Pdfium } from '@paperdesk/pdf/pdfium/pdfium';

/** The most recently used file above this size is cached in addition. */
const MAX_CACHED_BYTES = 32 * BYTES_PER_MEGABYTE;
const MAX_CACHED_FILE_COUNT = 4;

type FileBytes = Uint8Array<ArrayBuffer>;

/** The request on whose behalf a file is opened. */
export interface CacheClient {
  locateFile(path: string): Promise<FileLocation>;
}

interface CachedFile {
  sizeBytes: number;
  bytes: Promise<FileBytes>;
  /** One handle for each password, so that PDFium checks every password. */
  documents: Map<string, PdfiumDocument>;
  clients: Set<CacheClient>;
}

/** A least-recently-used cache. An evicted file stays open until its last client is released. */
export class DocumentCache {
  /** By path, least recently used first. */
  private readonly cachedFiles = new Map<string, CachedFile>();
  private readonly evictedFiles = new Set<CachedFile>();

  constructor(
    private readonly pdfium: Pdfium,
    private readonly readFile: (path: string, location: FileLocation) => Promise<FileBytes>,
    private readonly releaseFile: (bytes: FileBytes) => void,
  ) {}

  /** The document stays open at least until `releaseClient(client)`. */
  async openDocument(
    { path, password = '' }: InputFile,
    client: CacheClient,
  ): Promise<PdfiumDocument> {
    const file = this.cachedFiles.get(path) ?? this.loadFile(path, await client.locateFile(path));
    this.cachedFiles.delete(path);
    this.cachedFiles.set(path, file);
    file.clients.add(client);
    this.evictExcessFiles();

    const bytes = await file.bytes;
    if (!file.clients.has(client)) throw new Error(`client was released while ${path} was read`);
    const document = file.documents.get(password) ?? openDocument(this.pdfium, bytes, password);
    file.documents.set(password, document);
    return document;
  }

  /** The bytes stay valid at least until `releaseClient(client)`. */
  getCachedBytes(path: string, client: CacheClient): Promise<FileBytes> | undefined {
    const file = this.cachedFiles.get(path);
    file?.clients.add(client);
    return file?.bytes;
  }

  releaseClient(client: CacheClient): void {
    for (const file of this.evictedFiles) file.clients.delete(client);
    for (const [path, file] of this.cachedFiles) {
      file.clients.delete(client);
      if (file.clients.size === 0 && file.documents.size === 0) this.cachedFiles.delete(path);
    }
    this.closeEvictedFiles();
  }

  evictFiles(paths: readonly string[] = [...this.cachedFiles.keys()]): void {
    for (const path of paths) {
      const file = this.cachedFiles.get(path);
      if (file) this.evictedFiles.add(file);
      this.cachedFiles.delete(path);
    }
    this.closeEvictedFiles();
  }

  /** Another client may have started to read the file while this one located it. */
  private loadFile(path: string, location: FileLocation): CachedFile {
    return (
      this.cachedFiles.get(path) ?? {
        sizeBytes: location.sizeBytes,
        bytes: this.readFile(path, location),
        documents: new Map(),
        clients: new Set(),
      }
    );
  }

  private evictExcessFiles(): void {
    const entries = [...this.cachedFiles].reverse();
    const largeFileIndex = entries.findIndex(([, file]) => file.sizeBytes > MAX_CACHED_BYTES);
    let totalBytes = 0;
    const excessEntries = entries.filter(([, file], recencyIndex) => {
      if (recencyIndex >= MAX_CACHED_FILE_COUNT) return true;
      if (recencyIndex === largeFileIndex) return false;
      totalBytes += file.sizeBytes;
      return totalBytes > MAX_CACHED_BYTES;
    });
    this.evictFiles(excessEntries.map(([path]) => path));
  }

  private closeEvictedFiles(): void {
    for (const file of this.evictedFiles) {
      if (file.clients.size > 0) continue;
      this.evictedFiles.delete(file);
      file.documents.forEach((document) => document.close());
      // A failed read has been reported to its clients.
      file.bytes.then(this.releaseFile, () => undefined);
    }
  }
}
