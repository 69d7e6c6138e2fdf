import type { OfficeKind } from '@paperdesk/contracts';

import type { IncomingFile } from '../../platform/inbox';
import { OFFICE_KINDS } from '../convert/officeKinds';

/** The name decides first, because mail apps often declare a generic or a wrong type. */
export function getOfficeKind({ name, mimeType }: IncomingFile): OfficeKind | null {
  if (/\.docx?$/i.test(name)) return 'word';
  if (/\.xlsx?$/i.test(name)) return 'excel';
  if (/\.pdf$/i.test(name) || mimeType === null) return null;
  if (OFFICE_KINDS.word.mimeTypes.includes(mimeType)) return 'word';
  return OFFICE_KINDS.excel.mimeTypes.includes(mimeType) ? 'excel' : null;
}
