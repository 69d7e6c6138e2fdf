import { writeFile } from 'node:fs/promises';

import { PDFDocument, PDFString } from '@cantoo/pdf-lib';

export const FORM_PAGE_SIZE = 600;

/** In display points, in tab order. All are on the first of two pages. */
export const FIELD_RECTS = {
  name: { x: 50, y: 30, width: 400, height: 24 },
  code: { x: 50, y: 80, width: 120, height: 24 },
  notes: { x: 50, y: 130, width: 200, height: 60 },
  consent: { x: 50, y: 220, width: 16, height: 16 },
  monthly: { x: 50, y: 270, width: 16, height: 16 },
  yearly: { x: 150, y: 270, width: 16, height: 16 },
  country: { x: 50, y: 320, width: 200, height: 24 },
  extras: { x: 50, y: 370, width: 200, height: 50 },
  reference: { x: 400, y: 370, width: 100, height: 24 },
  date: { x: 50, y: 480, width: 100, height: 24 },
  signature: { x: 250, y: 480, width: 200, height: 42 },
};

function getPdfRect(key: keyof typeof FIELD_RECTS): (typeof FIELD_RECTS)['name'] {
  const rect = FIELD_RECTS[key];
  return { ...rect, y: FORM_PAGE_SIZE - rect.y - rect.height };
}

/** Writes an empty form with a field of every type. */
export async function writeFormFixture(outputPath: string): Promise<void> {
  const document = await PDFDocument.create();
  const page = document.addPage([FORM_PAGE_SIZE, FORM_PAGE_SIZE]);
  document.addPage([FORM_PAGE_SIZE, FORM_PAGE_SIZE]);
  const form = document.getForm();
  const fields = {
    name: form.createTextField('applicant.name'),
    code: form.createTextField('Code'),
    notes: form.createTextField('Notes'),
    country: form.createDropdown('Country'),
    extras: form.createOptionList('Extras'),
    reference: form.createTextField('Reference'),
    date: form.createTextField('Date'),
  };
  fields.name.acroField.dict.set(document.context.obj('TU'), PDFString.of('Full name'));
  fields.code.setMaxLength(4);
  fields.code.enableCombing();
  fields.notes.enableMultiline();
  fields.reference.enableReadOnly();
  fields.extras.setOptions(['Parking', 'Storage', 'Garden']);
  fields.extras.enableMultiselect();
  fields.country.acroField.setOptions([
    { value: PDFString.of('FR'), display: PDFString.of('France') },
    { value: PDFString.of('DE'), display: PDFString.of('Germany') },
  ]);
  for (const key of Object.keys(fields) as (keyof typeof fields)[]) {
    fields[key].addToPage(page, getPdfRect(key));
    fields[key].setFontSize(12);
  }
  form.createCheckBox('Consent').addToPage(page, getPdfRect('consent'));
  const plan = form.createRadioGroup('Plan');
  plan.addOptionToPage('Monthly', page, getPdfRect('monthly'));
  plan.addOptionToPage('Yearly', page, getPdfRect('yearly'));

  const { x, y, width, height } = getPdfRect('signature');
  const signatureRef = document.context.register(
    document.context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of('Signature'),
      Rect: [x, y, x + width, y + height],
    }),
  );
  page.node.addAnnot(signatureRef);
  form.acroForm.addField(signatureRef);
  await writeFile(outputPath, await document.save());
}
