import './bufferPolyfill';

import saslprep from '@mongodb-js/saslprep';

/** Normalizes `password` with SASLprep (RFC 4013), as revision 6 requires. */
export function preparePassword(password: string): string {
  try {
    return saslprep(password, { allowUnassigned: true });
  } catch {
    // SASLprep rejects ordinary passwords that readers accept, such as Arabic followed by digits.
    return password.normalize('NFKC');
  }
}
