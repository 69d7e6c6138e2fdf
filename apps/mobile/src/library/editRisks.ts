import type { DocumentInfo } from '@paperdesk/contracts';

/** `rewrite` is any other edit that replaces the whole file, such as setting a password. */
export type EditKind = 'sign' | 'annotate' | 'fill' | 'pages' | 'rewrite';

export type EditRisk =
  'forbidden' | 'changesSignedContent' | 'invalidatesSignature' | 'invalidatesCertification';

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

function getSignatureRisks(editKind: EditKind, info: DocumentInfo): EditRisk[] {
  if (info.signatureCount === 0) return [];
  if (violatesCertification(editKind, info)) return ['invalidatesCertification'];
  const isAdditive = editKind !== 'pages' && editKind !== 'rewrite';
  if (!isAdditive || !info.supportsIncrementalUpdate) return ['invalidatesSignature'];
  // The signed bytes still verify, but validators that compare revisions allow no new page content.
  return editKind === 'fill' ? [] : ['changesSignedContent'];
}

/** Returns what the user must accept before an edit of the document that `info` describes. */
export function getEditRisks(editKind: EditKind, info: DocumentInfo): EditRisk[] {
  const signatureRisks = getSignatureRisks(editKind, info);
  return isPermitted(editKind, info.permissions)
    ? signatureRisks
    : ['forbidden', ...signatureRisks];
}
