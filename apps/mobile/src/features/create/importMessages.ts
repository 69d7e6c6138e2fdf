import { getErrorCode, MAX_IMAGE_COUNT } from '@paperdesk/contracts';

import type { RejectedFile } from '../../library/images/prepareImages';
import { errorMessages, type Message } from '../../ui/errorMessages';
import { formatCount, formatList } from '../../ui/format';

const IMAGE_LIMIT_TITLE = `A PDF can have up to ${MAX_IMAGE_COUNT} photos`;

export const FULL_DRAFT_MESSAGE: Message = {
  title: IMAGE_LIMIT_TITLE,
  message: 'Delete a photo to make room, or create this PDF and then start another.',
};

export function getExcessMessage(excessCount: number): Message {
  return {
    title: IMAGE_LIMIT_TITLE,
    message: `There was no room for ${formatCount(excessCount, 'photo')} at the end of your selection. Create this PDF, then start another.`,
  };
}

/** Names each of `rejectedFiles`, which must not be empty, with the advice for its cause. */
export function getRejectionMessage(rejectedFiles: readonly RejectedFile[]): Message {
  const errorCodes = [...new Set(rejectedFiles.map(({ error }) => getErrorCode(error)))];
  const paragraphs = errorCodes.map((errorCode) => {
    const names = rejectedFiles
      .filter(({ error }) => getErrorCode(error) === errorCode)
      .map(({ name }) => `“${name}”`);
    const verb = names.length === 1 ? 'was' : 'were';
    const { title, message } = errorMessages[errorCode];
    // The cause of a single rejection is the heading.
    const explanation = rejectedFiles.length === 1 ? message : `${title}. ${message}`;
    return `${formatList(names)} ${verb} not added. ${explanation}`;
  });
  const [firstCode] = errorCodes;
  return {
    title:
      firstCode !== undefined && rejectedFiles.length === 1
        ? errorMessages[firstCode].title
        : `${formatCount(rejectedFiles.length, 'file')} couldn't be added`,
    message: paragraphs.join('\n\n'),
  };
}
