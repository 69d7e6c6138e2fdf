import { type ReactElement } from 'react';

import { type ScreenProps } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { errorMessages } from '../../ui/errorMessages';
import { ErrorState } from '../../ui/ErrorState';
import { StackScreen } from '../../ui/StackScreen';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { SplitForm } from './SplitForm';

const TITLE = 'Split';

export function SplitScreen({ route, navigation }: ScreenProps<'Split'>): ReactElement {
  const { documentId } = route.params;
  const document = useRow('documents', documentId);
  const hasOnePage = document?.pageCount === 1 && !document.isPageCountUnknown;
  if (document && !document.isProtected && !hasOnePage) {
    return (
      <DocumentLoader documentId={documentId} title={TITLE}>
        {(source) => <SplitForm title={TITLE} source={source} />}
      </DocumentLoader>
    );
  }
  return (
    <StackScreen title={TITLE}>
      {document === undefined && <ErrorState errorCode="file_not_found" />}
      {hasOnePage && (
        <EmptyState
          icon="file-outline"
          title="There is only one page"
          message="Go back and choose a file with two or more pages."
        />
      )}
      {document?.isProtected && !hasOnePage && (
        <EmptyState icon="lock-outline" {...errorMessages.protected_input}>
          <Button
            label="Remove password"
            onPress={() => navigation.push('Protect', { documentId })}
          />
        </EmptyState>
      )}
    </StackScreen>
  );
}
