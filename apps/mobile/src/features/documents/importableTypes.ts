import { OFFICE_KINDS } from '../convert/officeKinds';

export const IMPORTABLE_MIME_TYPES = [
  'application/pdf',
  ...OFFICE_KINDS.word.mimeTypes,
  ...OFFICE_KINDS.excel.mimeTypes,
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
];
