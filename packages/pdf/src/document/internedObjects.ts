/** pdf-lib interns names and references, but runs a regular expression or builds a key each time. */
import { PDFName, PDFRef } from '@cantoo/pdf-lib';

const names = new Map<string, PDFName>();
const refs: (PDFRef | undefined)[] = [];

/** A memoized `PDFName.of`. */
export function getName(text: string): PDFName {
  let name = names.get(text);
  if (name === undefined) {
    name = PDFName.of(text);
    names.set(text, name);
  }
  return name;
}

/** A memoized `PDFRef.of`, for consecutive object numbers. */
export function getRef(objectNumber: number): PDFRef {
  return (refs[objectNumber] ??= PDFRef.of(objectNumber));
}
