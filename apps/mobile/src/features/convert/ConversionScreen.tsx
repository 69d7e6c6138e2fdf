import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import { updateSettings } from '../../library/settings';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { ConversionFailure } from './ConversionFailure';
import { ConversionProgress } from './ConversionProgress';
import { OFFICE_KINDS } from './officeKinds';
import { useConversion } from './useConversion';
import { useOfficeConversion } from './useOfficeConversion';

/** Failures that a retry with the same file would repeat. */
const INPUT_ERROR_CODES: ErrorCode[] = [
  'encrypted_input',
  'file_not_found',
  'limit_exceeded',
  'too_large',
  'unsupported',
];

export function ConversionScreen({ route, navigation }: ScreenProps<'Conversion'>): ReactElement {
  const input = route.params;
  const { library } = useServices();
  const { status, retryConversion } = useConversion(input);
  const startConversion = useOfficeConversion();
  const runTask = useTask();

  function acceptNotice(): void {
    runTask(() => updateSettings(library, { hasAcceptedUploadNotice: true }));
  }

  const footer = (
    <Footer>
      <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
      {status.phase === 'notice' && <Button label="Convert" onPress={acceptNotice} />}
      {status.phase === 'failed' &&
        (INPUT_ERROR_CODES.includes(getErrorCode(status.error)) ? (
          <Button label="Choose another file" onPress={() => startConversion(input.kind)} />
        ) : (
          <Button label="Retry" onPress={retryConversion} />
        ))}
    </Footer>
  );

  return (
    <StackScreen title={OFFICE_KINDS[input.kind].title} footer={footer}>
      {status.phase === 'notice' && (
        <EmptyState
          icon="cloud-upload-outline"
          title="This file is converted online"
          message={`“${input.inputName}” is sent to the Paperdesk server, and deleted there as soon as your PDF is ready. Your other documents stay on this device.`}
        />
      )}
      {status.phase === 'running' && (
        <ConversionProgress input={input} uploadFraction={status.uploadFraction} />
      )}
      {status.phase === 'failed' && <ConversionFailure error={status.error} />}
    </StackScreen>
  );
}
