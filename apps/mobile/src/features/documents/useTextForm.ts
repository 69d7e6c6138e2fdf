import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import { useState } from 'react';

import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { TextFieldProps } from '../../ui/TextField';

/** Errors in the typed text, which are not logged. */
const INPUT_ERROR_CODES: readonly ErrorCode[] = ['incorrect_password', 'invalid_name'];

interface TextForm {
  fieldProps: Partial<TextFieldProps>;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** The state of a form with one field. If `onSubmit` rejects, the text stays with the error. */
export function useTextForm(
  initialText: string,
  onSubmit: (text: string) => Promise<void>,
): TextForm {
  const { haptics } = useServices().platform;
  const { reportError } = useOverlays();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showError(error: unknown): void {
    const errorCode = getErrorCode(error);
    if (!INPUT_ERROR_CODES.includes(errorCode)) reportError(error);
    haptics.playFeedback('error');
    setErrorMessage(errorMessages[errorCode].title);
    setIsSubmitting(false);
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setIsSubmitting(true);
    setErrorMessage(undefined);
    onSubmit(text).catch(showError);
  }

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  return {
    fieldProps: {
      value: text,
      error: errorMessage,
      submitBehavior: 'submit',
      onChangeText: changeText,
      onSubmitEditing: submitForm,
    },
    isSubmitting,
    submitForm,
  };
}
