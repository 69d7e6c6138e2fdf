import type { Platform } from '../platform/platform';
import { commitChanges } from './commitChanges';
import type { Library } from './library';
import { putRow } from './rowChanges';
import { SETTINGS_ROW_ID, type Settings } from './schema';

/** The regions whose paper size is US Letter in Unicode CLDR's supplemental data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const DEFAULT_JPG_QUALITY = 85;

export function createDefaultSettings(platform: Platform): Settings {
  const { regionCode } = platform.getLocale();
  return {
    id: SETTINGS_ROW_ID,
    defaultPageSize: LETTER_REGION_CODES.includes(regionCode ?? '') ? 'Letter' : 'A4',
    jpgQuality: DEFAULT_JPG_QUALITY,
    crashReports: true,
    installId: platform.generateUuid(),
    hasAcceptedUploadNotice: false,
    sortOrder: 'date',
  };
}

export function getSettings(library: Library): Settings {
  const settings = library.store.getRow('settings', SETTINGS_ROW_ID);
  if (settings === undefined) throw new Error('the settings table has no row');
  return settings;
}

export function updateSettings(
  library: Library,
  values: Partial<Omit<Settings, 'id' | 'installId'>>,
): Promise<void> {
  return commitChanges(library, () => [putRow('settings', { ...getSettings(library), ...values })]);
}
