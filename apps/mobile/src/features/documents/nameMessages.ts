import { MAX_NAME_LENGTH } from '@paperdesk/contracts';

import { isNameTooLong, normalizeName, RESERVED_CHARACTERS } from '../../library/names';
import { errorMessages } from '../../ui/errorMessages';

/** Returns why the typed `text` cannot be a document's name. */
export function findNameProblem(text: string): string | undefined {
  if (isNameTooLong(text)) return `Shorten the name to ${MAX_NAME_LENGTH} characters`;
  if (normalizeName(text) !== '') return undefined;
  const { title, message } = errorMessages.invalid_name;
  return text.trim() === '' ? title : message;
}

/** Removing a reserved character can change the meaning, as in the date 1/12/2027. */
export function describeNameChange(text: string): string | undefined {
  const [character] = text.match(RESERVED_CHARACTERS) ?? [];
  if (character === undefined) return undefined;
  return `A name can't contain “${character}”. It will be saved as “${normalizeName(text)}”.`;
}
