import type { OfficeKind } from '@paperdesk/contracts';

import type { IconName } from '../../ui/Icon';

export const OFFICE_KINDS: Record<
  OfficeKind,
  { title: string; icon: IconName; mimeTypes: string[] }
> = {
  word: {
    title: 'Word to PDF',
    icon: 'file-word-outline',
    mimeTypes: [
      'application/msword',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    ],
  },
  excel: {
    title: 'Excel to PDF',
    icon: 'file-excel-outline',
    mimeTypes: [
      'application/vnd.ms-excel',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
  },
};
