import { AppError } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import type { VerifyPassword } from '../../library/importPdf';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { PasswordField } from '../../ui/PasswordField';
import { Text } from '../../ui/Text';
import { verifyTypedPassword } from '../protect/typedPassword';
import { useTextForm } from './useTextForm';

interface PasswordSheetProps {
  documentName: string;
  verifyPassword: VerifyPassword;
  /** Receives the accepted password, or null if the user cancels. */
  onClose: (password: string | null) => void;
}

export function PasswordSheet({
  documentName,
  verifyPassword,
  onClose,
}: PasswordSheetProps): ReactElement {
  const { fieldProps, isSubmitting, submitForm } = useTextForm('', async (password) => {
    // The engine takes an empty password as a missing one.
    if (password === '') throw new AppError('incorrect_password', 'password is empty');
    onClose(await verifyTypedPassword(password, verifyPassword));
  });
  return (
    <Sheet title="Enter password" hasTextInput onDismiss={() => onClose(null)}>
      <PasswordField label="Password" autoFocus returnKeyType="go" {...fieldProps} />
      <Text color="textMuted">“{documentName}” is protected.</Text>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
        <Button
          label={isSubmitting ? 'Opening…' : 'Open'}
          disabled={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </Sheet>
  );
}
