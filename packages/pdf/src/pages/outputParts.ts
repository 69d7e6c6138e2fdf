import type { PDFContext, PDFPage, PDFRef } from '@cantoo/pdf-lib';
import { AppError, type PageReference } from '@paperdesk/contracts';

import { getPage } from '../document/pages';
import { type AssemblyInput, memoizeByKey } from './assemblyInput';
import { ObjectCopier } from './objectCopier';

export interface OutputPage extends PageReference {
  page: PDFPage;
  outputPageIndex: number;
}

/**
 * The pages that one input contributes to one output, each at most once. A page that is used again
 * goes into a further part, where it gets its own annotations and fields.
 */
export interface OutputPart {
  input: AssemblyInput;
  pages: OutputPage[];
  copier: ObjectCopier;
  /** True if an earlier part has the same pages of the same input. */
  isRepetition: boolean;
  /** True if the part has every page of its input, so that nothing has to be pruned. */
  isComplete: boolean;
  /** True if the output replaces the part's input. */
  isRevision: boolean;
  /** True if the output is a revision of the part's input, or has no other input. */
  isPrimary: boolean;
  /** The new names of the named destinations that collide with those of an earlier input. */
  destinationRenames: Map<string, string>;
  /** By the index of a removed page, the output page that links to it lead to instead. */
  replacementRefs: Map<number, PDFRef>;
}

export function memoizeByPart<Value extends object>(
  createValue: (part: OutputPart) => Value,
): (part: OutputPart) => Value {
  return memoizeByKey(createValue);
}

/** Returns the pages by input index, then by the number of earlier uses of the same page. */
function groupPages(
  inputs: readonly AssemblyInput[],
  references: readonly PageReference[],
): { input: AssemblyInput; pageGroups: OutputPage[][] }[] {
  const groups = inputs.map((input) => ({
    input,
    pageGroups: new Array<OutputPage[]>(),
    useCounts: new Map<number, number>(),
  }));
  references.forEach((reference, outputPageIndex) => {
    const { inputIndex, pageIndex } = reference;
    const group = groups[inputIndex];
    if (group === undefined) {
      const message = `inputIndex ${inputIndex} is out of range for ${inputs.length} inputs`;
      throw new AppError('invalid_request', message);
    }
    const page = getPage(group.input.document, pageIndex);
    const useCount = group.useCounts.get(pageIndex) ?? 0;
    group.useCounts.set(pageIndex, useCount + 1);
    (group.pageGroups[useCount] ??= []).push({ ...reference, page, outputPageIndex });
  });
  return groups;
}

/** Returns the parts in input order, which decides the part that keeps a colliding name. */
export function createParts(
  inputs: readonly AssemblyInput[],
  references: readonly PageReference[],
  isRevision: boolean,
  outputContext: PDFContext,
): OutputPart[] {
  const hasOneInput = new Set(references.map(({ inputIndex }) => inputIndex)).size === 1;
  return groupPages(inputs, references).flatMap(({ input, pageGroups }, inputIndex) => {
    const { context } = input.document;
    const baseCopier = new ObjectCopier(context, outputContext);
    const isRevisedInput = isRevision && inputIndex === 0;
    const sharedFields = { input, destinationRenames: new Map(), replacementRefs: new Map() };
    return pageGroups.map((pages, useCount): OutputPart => {
      const isRepetition = useCount > 0;
      return {
        ...sharedFields,
        pages,
        copier: isRepetition ? new ObjectCopier(context, outputContext, baseCopier) : baseCopier,
        isRepetition,
        isComplete: pages.length === input.document.getPageCount(),
        isRevision: isRevisedInput && !isRepetition,
        isPrimary: (isRevisedInput || hasOneInput) && !isRepetition,
      };
    });
  });
}
