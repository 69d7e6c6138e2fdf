import { AppError, findPasswordProblem } from '@paperdesk/contracts';

import { loadDocument, type PdfSource } from '../document/loadDocument';
import { serializeDocument } from '../document/serializeDocument';
import { ALL_PERMISSIONS } from './securityHandler';
import { serializeEncrypted } from './serializeEncrypted';

/**
 * Returns the chunks of a copy that opens only with `newPassword` and keeps the source's
 * permission flags. Throws `invalid_password` if `newPassword` breaks the password rules.
 */
export async function encryptDocument(
  source: PdfSource,
  newPassword: string,
): Promise<AsyncIterable<Uint8Array>> {
  const problem = findPasswordProblem(newPassword);
  if (problem !== null) throw new AppError('invalid_password', `invalid newPassword: ${problem}`);

  const { document, protection } = await loadDocument(source);
  const permissionFlags = protection?.permissionFlags ?? ALL_PERMISSIONS;
  return serializeEncrypted(document, { password: newPassword, permissionFlags });
}

/** Returns the chunks of an unencrypted copy. */
export async function decryptDocument(source: PdfSource): Promise<AsyncIterable<Uint8Array>> {
  const { document } = await loadDocument(source);
  return serializeDocument(document);
}
