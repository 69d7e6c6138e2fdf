/** The interactive form dictionary (ISO 32000-2, 12.7.3). */
import { PDFBool, type PDFContext, type PDFDict, PDFNumber, type PDFRef } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDicts, lookupElements, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { getAcroForm } from './fieldIndex';
import { copyFields } from './fields';
import { copyDefaultResources } from './formResources';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';

const LEFT_JUSTIFIED = PDFNumber.of(0);

interface PartForm {
  part: OutputPart;
  dict: PDFDict;
  fieldRefs: PDFRef[];
  hasRenames: boolean;
}

/** XFA has its own copy of the pages and values, so it is valid only for the original sequence. */
export function isXfaValid(parts: readonly OutputPart[]): boolean {
  return parts.every(
    ({ isComplete, pages }) =>
      isComplete && pages.every(({ pageIndex, outputPageIndex }) => pageIndex === outputPageIndex),
  );
}

/** Returns the /DA and /Q that `field` has or inherits from its own form. */
function copyTextDefaults({ input, copier }: OutputPart, field: PDFDict): Entries {
  const [DA, Q = LEFT_JUSTIFIED] = ['DA', 'Q'].map(
    (key) => lookupValue(field, key) ?? lookupValue(getAcroForm(input), key),
  );
  const copy = copier.copyDict(field.context.obj({ DA, Q }));
  return { DA: lookupValue(copy, 'DA'), Q: lookupValue(copy, 'Q') };
}

/** Viewers look up the font of a free text annotation in the form's /DR. */
function hasFreeText({ pages }: OutputPart): boolean {
  return pages
    .flatMap(({ page }) => lookupDicts(page.node, 'Annots'))
    .some((annotation) => lookupValue(annotation, 'Subtype') === getName('FreeText'));
}

function copyPartForms(parts: readonly OutputPart[]): PartForm[] {
  const usedNames = new Set<string>();
  const forms: PartForm[] = [];
  for (const part of parts) {
    // The first form supplies the output's defaults.
    const isFirst = forms.length === 0;
    const fields = copyFields(part, usedNames, (root) =>
      isFirst ? {} : copyTextDefaults(part, root),
    );
    const dict = getAcroForm(part.input);
    if (dict && (part.isComplete || fields.fieldRefs.length > 0 || hasFreeText(part))) {
      forms.push({ part, dict, ...fields });
    }
  }
  return forms;
}

/** Copies the fields of all parts and returns the output's /AcroForm. */
export function copyAcroForm(
  parts: readonly OutputPart[],
  context: PDFContext,
): PDFRef | undefined {
  const forms = copyPartForms(parts);
  const [firstForm] = forms;
  if (firstForm === undefined) return undefined;

  const formParts = forms.map(({ part }) => part);
  const resources = copyDefaultResources(formParts, context);
  // Scripts refer to fields by name, so a renamed form would calculate from another form's values.
  const calculationOrder = forms.flatMap(({ part, dict, hasRenames }) =>
    hasRenames ? [] : part.copier.copyObjects(lookupElements(dict, 'CO')),
  );
  const signatureFlags = forms
    .flatMap(({ dict }) => lookupNumbers(dict, 'SigFlags'))
    .reduce((union, flags) => union | flags, 0);
  return firstForm.part.copier.addDict(firstForm.dict, () => ({
    Fields: context.obj(forms.flatMap(({ fieldRefs }) => fieldRefs)),
    DR: resources.keys().length > 0 ? resources : undefined,
    CO: calculationOrder.length > 0 ? context.obj(calculationOrder) : undefined,
    SigFlags: signatureFlags === 0 ? undefined : PDFNumber.of(signatureFlags),
    NeedAppearances: forms
      .filter(({ fieldRefs }) => fieldRefs.length > 0)
      .map(({ dict }) => lookupValue(dict, 'NeedAppearances'))
      .find((value) => value === PDFBool.True),
    ...(isXfaValid(parts) ? {} : { XFA: undefined }),
  }));
}
