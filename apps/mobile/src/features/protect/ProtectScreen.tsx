import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { ErrorState } from '../../ui/ErrorState';
import { StackScreen } from '../../ui/StackScreen';
import { NewPasswordForm } from './NewPasswordForm';
import { ProtectionOptions } from './ProtectionOptions';

export function ProtectScreen({ route }: ScreenProps<'Protect'>): ReactElement {
  const document = useRow('documents', route.params.documentId);
  // Not derived from the row, whose change would switch the content while the screen closes.
  const [wasProtected] = useState(document?.isProtected);
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  if (document === undefined) {
    return (
      <StackScreen title="Protect">
        <ErrorState errorCode="file_not_found" />
      </StackScreen>
    );
  }
  if (!wasProtected) return <NewPasswordForm document={document} actionLabel="Protect" />;
  if (isChangingPassword) {
    return <NewPasswordForm document={document} actionLabel="Change password" />;
  }
  return (
    <ProtectionOptions document={document} onChangePassword={() => setIsChangingPassword(true)} />
  );
}
