import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { PageReference } from '@paperdesk/contracts';

import { serializeDocument } from '../document/serializeDocument';
import type { Protection } from '../encryption/securityHandler';
import { serializeEncrypted } from '../encryption/serializeEncrypted';
import { copyAcroForm } from './acroForm';
import { copyThreads } from './articleThreads';
import type { AssemblyInput } from './assemblyInput';
import { copyPages } from './copyPages';
import { addActionRules } from './destinations';
import { copyDocumentProperties } from './documentProperties';
import { copyNameDictionary } from './nameDictionary';
import type { Entries } from './objectCopier';
import { copyOptionalContent } from './optionalContent';
import { copyOutlines } from './outlines';
import { createParts, type OutputPart } from './outputParts';
import { copyPageLabels } from './pageLabels';
import { addPruningRules } from './pruningRules';
import { copyStructureTree } from './structureTree';

interface AssemblyPage extends PageReference {
  /** The index of a removed page of input 0 whose label, links and outline items this page takes. */
  replacedPageIndex?: number;
}

interface AssemblyOptions {
  pages: readonly AssemblyPage[];
  /** True if the output replaces input 0. */
  isRevision?: boolean;
  /** Modifies the catalog or the trailer of the assembled document before it is serialized. */
  editOutput?: (document: PDFDocument) => void;
}

function setCatalogEntries({ catalog }: PDFDocument, entries: Entries): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value) catalog.set(PDFName.of(key), value);
  }
}

function copyParts(
  parts: readonly OutputPart[],
  pages: readonly AssemblyPage[],
  document: PDFDocument,
): void {
  const { context } = document;
  for (const part of parts) {
    addPruningRules(part);
    addActionRules(part);
  }
  // Fields precede pages, so that a widget is added with the overrides of its field.
  const AcroForm = copyAcroForm(parts, context);
  const Pages = context.nextRef();
  const pageRefs = copyPages(parts, Pages);
  context.assign(Pages, context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }));
  const firstInputPart = parts.find((part) => part.pages[0]?.inputIndex === 0);
  pageRefs.forEach((ref, index) => {
    const replacedPageIndex = pages[index]?.replacedPageIndex;
    if (replacedPageIndex !== undefined)
      firstInputPart?.replacementRefs.set(replacedPageIndex, ref);
  });

  const distinctParts = parts.filter(({ isRepetition }) => !isRepetition);
  const primaryPart = parts.find(({ isPrimary }) => isPrimary);
  const threadRefs = distinctParts.flatMap(copyThreads);
  setCatalogEntries(document, {
    Pages,
    AcroForm,
    // This determines the renamed destinations, so it precedes everything that copies one.
    ...copyNameDictionary(distinctParts, context),
    ...(primaryPart && copyStructureTree(primaryPart)),
    ...copyDocumentProperties(parts, document),
    Outlines: copyOutlines(distinctParts, context),
    Threads: threadRefs.length > 0 ? context.register(context.obj(threadRefs)) : undefined,
  });
  for (const { copier } of parts) copier.flush();
  setCatalogEntries(document, { OCProperties: copyOptionalContent(distinctParts, context) });
  for (const { copier } of parts) copier.flush();
}

/** Returns the first password of `inputs` and the permissions that all of them grant. */
function mergeProtections(inputs: readonly AssemblyInput[]): Protection | undefined {
  const protections = inputs.flatMap(({ protection }) => protection ?? []);
  if (protections.length === 0) return undefined;
  return protections.reduce((merged, { password, permissionFlags }) => ({
    password: merged.password || password,
    permissionFlags: merged.permissionFlags & permissionFlags,
  }));
}

/**
 * Returns the chunks of a PDF that consists of `pages`, with what belongs to them and without what
 * belongs to any other page. It is encrypted if an input that contributes to it is. Throws
 * `invalid_request` if an index is out of range.
 */
export async function assembleDocument(
  inputs: readonly AssemblyInput[],
  { pages, isRevision = false, editOutput }: AssemblyOptions,
): Promise<AsyncIterable<Uint8Array>> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const parts = createParts(inputs, pages, isRevision, document.context);
  copyParts(parts, pages, document);

  const originalPages = pages.map(({ inputIndex, pageIndex, replacedPageIndex }) => ({
    input: inputs[replacedPageIndex === undefined ? inputIndex : 0],
    pageIndex: replacedPageIndex ?? pageIndex,
  }));
  setCatalogEntries(document, { PageLabels: copyPageLabels(originalPages, document.context) });
  editOutput?.(document);

  const usedInputs = new Set(originalPages.map(({ input }) => input));
  if (isRevision) usedInputs.add(inputs[0]);
  const protection = mergeProtections(inputs.filter((input) => usedInputs.has(input)));
  return protection ? serializeEncrypted(document, protection) : serializeDocument(document);
}
