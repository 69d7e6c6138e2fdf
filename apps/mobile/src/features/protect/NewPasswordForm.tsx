import { MIN_PASSWORD_LENGTH } from '@paperdesk/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { PasswordField } from '../../ui/PasswordField';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { getPasswordErrors } from './passwordErrors';
import { RecoveryWarning } from './RecoveryWarning';
import { useProtectActions } from './useProtectActions';

const DISCARD_QUESTION = {
  title: 'Discard this password?',
  message: "It hasn't been applied to the document yet.",
};

interface NewPasswordFormProps {
  document: DocumentRow;
  /** Names the screen and its primary button. */
  actionLabel: string;
}

export function NewPasswordForm({ document, actionLabel }: NewPasswordFormProps): ReactElement {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const markApplied = useDiscardConfirmation(password !== '', DISCARD_QUESTION);
  const { protectOriginal, shareCopy } = useProtectActions(document, markApplied);
  const errors = getPasswordErrors(password, confirmation);
  const visibleErrors = showsErrors ? errors : null;

  function submitForm(onValid: (password: string) => void): void {
    setShowsErrors(true);
    if (errors) {
      (errors.password ? passwordRef : confirmationRef).current?.focus();
      return;
    }
    Keyboard.dismiss();
    onValid(password);
  }

  const footer = (
    <Footer>
      <Button label={actionLabel} icon="lock-outline" onPress={() => submitForm(protectOriginal)} />
    </Footer>
  );
  return (
    <StackScreen title={actionLabel} footer={footer}>
      <ScrollContent>
        <RecoveryWarning />
        <PasswordField
          ref={passwordRef}
          label="Password"
          autoFocus
          placeholder={`${MIN_PASSWORD_LENGTH}+ characters`}
          value={password}
          error={visibleErrors?.password}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={setPassword}
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          ref={confirmationRef}
          label="Confirm password"
          value={confirmation}
          error={visibleErrors?.confirmation}
          returnKeyType="done"
          onChangeText={setConfirmation}
          onSubmitEditing={() => setShowsErrors(true)}
        />
        <Text variant="caption" color="textMuted">
          This locks “{document.name}” and deletes its earlier versions. To leave it as it is, share
          a copy.
        </Text>
        <Button
          label="Share a protected copy"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() => submitForm(shareCopy)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
