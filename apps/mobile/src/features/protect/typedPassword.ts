import { getErrorCode } from '@paperdesk/contracts';

import type { VerifyPassword } from '../../library/importPdf';

/** Reverses the substitutions that word processors and iOS's Smart Punctuation make. */
export function revertSmartPunctuation(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”„]/g, '"').replaceAll('—', '--');
}

/**
 * Resolves with the password that `verifyPassword` accepts: `text` as typed, or else without the
 * outer whitespace and smart punctuation that a paste or a keyboard adds.
 */
export async function verifyTypedPassword(
  text: string,
  verifyPassword: VerifyPassword,
): Promise<string> {
  try {
    await verifyPassword(text);
    return text;
  } catch (error) {
    const plainText = revertSmartPunctuation(text).trim();
    const isDifferent = plainText !== text && plainText !== '';
    if (getErrorCode(error) !== 'incorrect_password' || !isDifferent) throw error;
    await verifyPassword(plainText);
    return plainText;
  }
}
