import { MAX_SIGNATURE_COUNT } from '@paperdesk/contracts';

import type { BackupResult } from '../../library/backup/exportBackup';
import type { RestoreResult } from '../../library/backup/restoreBackup';
import { formatCount, formatList } from '../../ui/format';

function joinParagraphs(paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function describeBackup({ documentCount, omittedNames }: BackupResult): string {
  return joinParagraphs([
    `It holds ${formatCount(documentCount, 'document')}. Keep a copy somewhere other than this device.`,
    omittedNames.length > 0 &&
      `Left out because the file is missing or damaged: ${formatList(omittedNames)}.`,
  ]);
}

export function describeRestore(result: RestoreResult): string {
  const { addedDocumentCount, addedSignatureCount } = result;
  const { existingDocumentCount, conflictCount, excessSignatureCount } = result;
  const additions = [
    addedDocumentCount > 0 && formatCount(addedDocumentCount, 'document'),
    addedSignatureCount > 0 && formatCount(addedSignatureCount, 'signature'),
  ].filter((text) => text !== false);
  return joinParagraphs([
    additions.length > 0 ? `Added ${formatList(additions)}.` : 'No documents were added.',
    existingDocumentCount > 0 &&
      `Skipped ${formatCount(existingDocumentCount, 'document')} that you already have.`,
    conflictCount > 0 &&
      `For ${formatCount(conflictCount, 'document')}, the backup's copy differs from yours, so you now have both.`,
    excessSignatureCount > 0 &&
      `${formatCount(excessSignatureCount, 'signature')} didn't fit, because you can save up to ${MAX_SIGNATURE_COUNT}. To make room, delete signatures you don't need and restore again.`,
  ]);
}
