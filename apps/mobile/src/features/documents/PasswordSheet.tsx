import { getErrorCode } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';

import type { VerifyPassword } from '../../library/importPdf';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { errorMessages } from '../../ui/errorMessages';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { PasswordField } from '../../ui/PasswordField';
import { Text } from '../../ui/Text';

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
  const { haptics } = useServices().platform;
  const { reportError } = useOverlays();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const canSubmit = password !== '' && !isVerifying;

  async function submitPassword(): Promise<void> {
    if (!canSubmit) return;
    setIsVerifying(true);
    setErrorMessage(undefined);
    try {
      await verifyPassword(password);
      onClose(password);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'incorrect_password') reportError(error);
      haptics.playFeedback('error');
      setErrorMessage(errorMessages[errorCode].title);
      setIsVerifying(false);
    }
  }

  return (
    <Sheet title="Enter password" hasTextInput onDismiss={() => onClose(null)}>
      <Text>“{documentName}” is protected.</Text>
      <PasswordField
        label="Password"
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        value={password}
        error={errorMessage}
        onChangeText={(text) => {
          setPassword(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => void submitPassword()}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
        <Button
          label={isVerifying ? 'Opening…' : 'Open'}
          disabled={!canSubmit}
          onPress={() => void submitPassword()}
        />
      </ButtonRow>
    </Sheet>
  );
}
