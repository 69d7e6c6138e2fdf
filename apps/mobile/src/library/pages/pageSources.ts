import { AppError } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { getDocument } from '../documents';
import { discardFiles, withNewFiles } from '../files';
import { getFlattenedFile } from '../flattenedCopy';
import { prepareImages, type RejectedFile } from '../images/prepareImages';
import type { DetectedFile } from '../images/stagedFiles';
import type { Library } from '../library';
import { generateFilePath } from '../paths';
import type { DocumentRow } from '../schema';
import { getSettings } from '../settings';
import { listPages, type PagePlan, type PageSource } from './pagePlan';

/** Throws `protected_input` for a protected document, because a copy must not lose protection. */
export function getUnprotectedDocument(library: Library, documentId: string): DocumentRow {
  const document = getDocument(library, documentId);
  if (!document.isProtected) return document;
  throw new AppError('protected_input', `documentId ${documentId} is protected`);
}

export function getUnprotectedSource(library: Library, documentId: string): Required<PageSource> {
  const { filePath } = getUnprotectedDocument(library, documentId);
  const annotations = library.store.getDocumentRows('annotations', documentId);
  return { inputFile: { path: filePath }, annotations };
}

/** Turns photos and other documents into pages for the document `targetId`. */
export class PageImporter {
  private readonly temporaryPaths: string[] = [];

  constructor(
    private readonly library: Library,
    private readonly targetId: string,
  ) {}

  async importDocument(documentId: string, options: CallOptions = {}): Promise<PagePlan> {
    const { library } = this;
    const source = getUnprotectedSource(library, documentId);
    if (!getDocument(library, this.targetId).isProtected) return this.readPages(source, options);
    // A protected document has no annotation rows.
    const inputFile = await getFlattenedFile(library, source, () => this.allocatePath(), options);
    return this.readPages({ inputFile }, options);
  }

  /** Returns one page, of the default page size, for each readable image among `files`. */
  importImages(
    files: readonly DetectedFile[],
    options: CallOptions = {},
  ): Promise<{ pages: PagePlan; rejectedFiles: RejectedFile[] }> {
    const { library } = this;
    return withNewFiles(library, async (allocatePath) => {
      const { images, rejectedFiles } = await prepareImages(
        library,
        files,
        (_directoryName, extension) => allocatePath('temporary', extension),
        options,
      );
      if (images.length === 0) return { pages: [], rejectedFiles };
      const { defaultPageSize: pageSize, jpgQuality } = getSettings(library);
      const outputPath = this.allocatePath();
      const params = { images, pageSize, marginPoints: 0, jpgQuality, outputPath };
      await library.engine.call('createFromImages', params, options);
      const pages = await this.readPages({ inputFile: { path: outputPath } }, options);
      return { pages, rejectedFiles };
    });
  }

  /** Deletes the files behind the imported pages. Never rejects. */
  discardFiles(): Promise<void> {
    return discardFiles(this.library, this.temporaryPaths.splice(0));
  }

  private allocatePath(): string {
    const path = generateFilePath(this.library, 'temporary', 'pdf');
    this.temporaryPaths.push(path);
    return path;
  }

  private async readPages(source: PageSource, { signal }: CallOptions): Promise<PagePlan> {
    const { engine, platform } = this.library;
    const info = await engine.call('inspectDocument', { inputFile: source.inputFile }, { signal });
    return listPages({ ...source, geometries: info.pages }, platform.generateUuid());
  }
}
