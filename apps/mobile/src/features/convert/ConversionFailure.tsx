import { getErrorCode, RetryLaterError } from '@paperdesk/contracts';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '../../ui/EmptyState';
import { errorMessages } from '../../ui/errorMessages';
import { formatCount } from '../../ui/format';

function formatDelay(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

export function ConversionFailure({ error }: { error: unknown }): ReactElement {
  const errorCode = getErrorCode(error);
  const { title, message } = errorMessages[errorCode];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [error, title]);
  return (
    <EmptyState
      icon={errorCode === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      title={title}
      message={
        error instanceof RetryLaterError
          ? `Try again in ${formatDelay(error.retryAfterSeconds)}.`
          : message
      }
    />
  );
}
