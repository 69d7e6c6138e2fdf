import {
  findPasswordProblem,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type PasswordProblem,
} from '@paperdesk/contracts';

import { revertSmartPunctuation } from './typedPassword';

const PROBLEM_MESSAGES: Record<PasswordProblem, string> = {
  too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  too_long: `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  too_many_bytes: 'This is too long for PDF readers. Use fewer characters',
  prohibited_character: 'Remove tabs, line breaks and other invisible characters',
};

interface PasswordErrors {
  password?: string;
  confirmation?: string;
}

/** A paste or a keyboard adds these unnoticed, and the password then cannot be typed again. */
function findAmbiguity(password: string): string | undefined {
  if (password !== password.trim()) return 'Remove the space at the start or end';
  if (password !== revertSmartPunctuation(password)) {
    return 'Replace curly quotes and long dashes with plain ones';
  }
  return undefined;
}

/** Returns the message for the first invalid field, or null if both are valid. */
export function getPasswordErrors(password: string, confirmation: string): PasswordErrors | null {
  const problem = findPasswordProblem(password);
  if (problem !== null) return { password: PROBLEM_MESSAGES[problem] };
  const ambiguity = findAmbiguity(password);
  if (ambiguity !== undefined) return { password: ambiguity };
  if (confirmation === '') return { confirmation: 'Enter the password again' };
  return password.normalize() === confirmation.normalize()
    ? null
    : { confirmation: "The passwords don't match" };
}
