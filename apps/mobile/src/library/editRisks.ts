import type { DocumentInfo } from '@paperdesk/contracts';

/** `rewrite` is any other edit that replaces the whole file, such as setting a password. */
export type EditKind = 'sign' | 'annotate' | 'fill' | 'pages' | 'rewrite';

export type EditRisk = 'forbidden' | 'invalidatesSignature';

/** ISO 32000-2, table 22: bit 6 also allows what bit 9 does, and bit 4 what bit 11 does. */
function isPermitted(editKind: EditKind, permissions: DocumentInfo['permissions']): boolean {
  switch (editKind) {
    case 'sign':
    case 'fill':
      return permissions.canFillForms || permissions.canAnnotate;
    case 'annotate':
      return permissions.canAnnotate;
    case 'pages':
      return permissions.canAssemble || permissions.canModify;
    case 'rewrite':
      return permissions.canModify;
  }
}

/** Returns what the user must accept before an edit of the document that `info` describes. */
export function getEditRisks(editKind: EditKind, info: DocumentInfo): EditRisk[] {
  const isAdditive = editKind !== 'pages' && editKind !== 'rewrite';
  const isIncremental = isAdditive && info.supportsIncrementalUpdate;
  const risks: EditRisk[] = [];
  if (!isPermitted(editKind, info.permissions)) risks.push('forbidden');
  if (info.signatureCount > 0 && !isIncremental) risks.push('invalidatesSignature');
  return risks;
}
