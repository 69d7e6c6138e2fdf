import type { OfficeKind } from '@paperdesk/contracts';

import { OFFICE_KINDS } from './officeKinds';

export interface FileDescription {
  name: string;
  /** The type that a sending app declared. */
  mimeType?: string | null;
}

/** The name decides first, because mail apps often declare a generic or a wrong type. */
export function getOfficeKind({ name, mimeType }: FileDescription): OfficeKind | null {
  if (/\.docx?$/i.test(name)) return 'word';
  if (/\.xlsx?$/i.test(name)) return 'excel';
  if (/\.pdf$/i.test(name) || !mimeType) return null;
  if (OFFICE_KINDS.word.mimeTypes.includes(mimeType)) return 'word';
  return OFFICE_KINDS.excel.mimeTypes.includes(mimeType) ? 'excel' : null;
}
