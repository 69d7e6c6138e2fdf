import type { DocumentInfo } from '@paperdesk/contracts';

/** `rewrite` is any other edit that replaces the whole file, such as setting a password. */
export type EditKind = 'sign' | 'annotate' | 'fill' | 'pages' | 'rewrite';

export type EditRisk = 'forbidden' | 'invalidatesSignature' | 'invalidatesCertification';

const FORM_FILLING_CERTIFICATION_LEVEL = 2;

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

/**
 * ISO 32000-2, table 257. Signing and flattening draw into the page content, which no level allows,
 * although level 3 allows annotation dictionaries.
 */
function violatesCertification(editKind: EditKind, { certificationLevel }: DocumentInfo): boolean {
  if (certificationLevel === undefined) return false;
  return editKind !== 'fill' || certificationLevel < FORM_FILLING_CERTIFICATION_LEVEL;
}

/** Returns what the user must accept before an edit of the document that `info` describes. */
export function getEditRisks(editKind: EditKind, info: DocumentInfo): EditRisk[] {
  const isAdditive = editKind !== 'pages' && editKind !== 'rewrite';
  const isIncremental = isAdditive && info.supportsIncrementalUpdate;
  const risks: EditRisk[] = [];
  if (!isPermitted(editKind, info.permissions)) risks.push('forbidden');
  if (violatesCertification(editKind, info)) risks.push('invalidatesCertification');
  else if (info.signatureCount > 0 && !isIncremental) risks.push('invalidatesSignature');
  return risks;
}
