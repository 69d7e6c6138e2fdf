import { AppError } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { getDocument } from '../documents';
import { discardFiles } from '../files';
import { getFlattenedFile } from '../flattenedFile';
import { type RejectedFile } from '../images/prepareImages';
import type { DetectedFile } from '../images/stagedFiles';
import type { Library } from '../library';
import { generateFilePath } from '../paths';
import type { DocumentRow } from '../schema';
import { listPages, type PagePlan, type PageSource } from './pagePlan';
import { withPhotoPages, type PhotoOptions } from './photoPages';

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
  async importImages(
    files: readonly DetectedFile[],
    options: PhotoOptions = {},
  ): Promise<{ pages: PagePlan; rejectedFiles: RejectedFile[] }> {
    const { result, rejectedFiles } = await withPhotoPages(
      this.library,
      files,
      options,
      async (writePdf) => {
        const path = this.allocatePath();
        await writePdf(path);
        return this.readPages({ inputFile: { path } }, options);
      },
    );
    return { pages: result ?? [], rejectedFiles };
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
