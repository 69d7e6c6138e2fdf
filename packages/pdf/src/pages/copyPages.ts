import {
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { normalizeRotation } from '@paperdesk/geometry';

import { lookupDicts, lookupValue } from '../document/lookup';
import { LETTER_BOX, lookupInherited, readPageGeometry } from '../document/pages';
import { copyDestination, findTargetPageIndex, isPageRemoved } from './destinations';
import type { Entries } from './objectCopier';
import type { OutputPage, OutputPart } from './outputParts';
import { pruneResources } from './pruneResources';

/** A link to a removed page keeps its border, but loses its target and the description of it. */
function getLinkOverrides(part: OutputPart, annotation: PDFDict): Entries {
  const Dest = copyDestination(part, lookupValue(annotation, 'Dest'));
  const targetPageIndex = part.isComplete ? undefined : findTargetPageIndex(part.input, annotation);
  return isPageRemoved(part, targetPageIndex)
    ? { Dest, Contents: undefined, PA: undefined }
    : { Dest };
}

function copyResources(part: OutputPart, page: PDFPage): PDFObject | undefined {
  const { copier } = part;
  const usedResources = pruneResources(part, page);
  const ownResources = copier.copyObject(usedResources ?? page.node.get(PDFName.Resources));
  if (ownResources) return ownResources;
  const inheritedResources = lookupInherited(page, PDFName.Resources);
  return inheritedResources instanceof PDFDict
    ? copier.copyAsIndirect(inheritedResources)
    : copier.outputContext.obj({});
}

function copyPage(part: OutputPart, outputPage: OutputPage, parentRef: PDFRef): PDFRef {
  const { copier } = part;
  const context = copier.outputContext;
  const { page, rotationDegrees } = outputPage;
  const copyInherited = (key: PDFName): PDFObject | undefined =>
    copier.copyObject(lookupInherited(page, key));
  const annotationRefs = lookupDicts(page.node, 'Annots').map((annotation) =>
    copier.addDict(annotation, () => getLinkOverrides(part, annotation)),
  );
  return copier.addDict(page.node, () => ({
    Type: PDFName.Page,
    Parent: parentRef,
    MediaBox:
      copyInherited(PDFName.MediaBox) ?? context.obj([0, 0, LETTER_BOX.width, LETTER_BOX.height]),
    CropBox: copyInherited(PDFName.CropBox),
    Rotate:
      rotationDegrees === 0
        ? copyInherited(PDFName.Rotate)
        : PDFNumber.of(normalizeRotation(readPageGeometry(page).rotationDegrees + rotationDegrees)),
    Resources: copyResources(part, page),
    Annots: annotationRefs.length > 0 ? context.obj(annotationRefs) : undefined,
  }));
}

/** Adds the pages with their annotations, as kids of `parentRef`. Returns them in output order. */
export function copyPages(parts: readonly OutputPart[], parentRef: PDFRef): PDFRef[] {
  return parts
    .flatMap((part) => part.pages.map((page) => ({ part, page })))
    .sort((first, second) => first.page.outputPageIndex - second.page.outputPageIndex)
    .map(({ part, page }) => copyPage(part, page, parentRef));
}
