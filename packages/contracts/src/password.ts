export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 64;

/** PDF readers use only this many bytes of the normalized UTF-8 password (ISO 32000-2, 7.6.4.3.3). */
export const MAX_PASSWORD_BYTES = 127;

/** Control characters and unpaired surrogates, which another reader's prompt cannot accept. */
const PROHIBITED_CHARACTER = /[\p{Cc}\p{Cs}]/u;

export type PasswordProblem = 'too_short' | 'too_long' | 'too_many_bytes' | 'prohibited_character';

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Returns the rule that a new password breaks, or null. Length is in composed code points. */
export function findPasswordProblem(password: string): PasswordProblem | null {
  const characterCount = [...password.normalize('NFC')].length;
  if (characterCount < MIN_PASSWORD_LENGTH) return 'too_short';
  if (characterCount > MAX_PASSWORD_LENGTH) return 'too_long';
  if (PROHIBITED_CHARACTER.test(password)) return 'prohibited_character';
  if (countUtf8Bytes(password.normalize('NFKC')) > MAX_PASSWORD_BYTES) return 'too_many_bytes';
  return null;
}
