import { type OcrLanguage, ocrLanguageSchema } from '@paperdesk/contracts';

import type { Platform } from '../../platform/platform';

/** Returns the phone's language if a model for it is bundled, and otherwise English. */
export function getDefaultOcrLanguage({ getLocale }: Pick<Platform, 'getLocale'>): OcrLanguage {
  const [languageCode] = getLocale().languageTag.toLowerCase().split('-');
  return ocrLanguageSchema.catch('en').parse(languageCode);
}
