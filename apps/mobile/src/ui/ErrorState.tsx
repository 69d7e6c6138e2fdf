import type { ErrorCode } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { errorMessages } from './errorMessages';

interface ErrorStateProps {
  errorCode: ErrorCode;
  onRetry?: () => void;
}

export function ErrorState({ errorCode, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" {...errorMessages[errorCode]}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
