import { MAX_SIGNATURE_COUNT } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import { useRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { errorMessages } from '../../ui/errorMessages';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { SignatureList } from './SignatureList';

interface SignaturesSheetProps {
  /** Receives true if the user asked for a new signature. */
  onClose: (opensPad: boolean) => void;
}

export function SignaturesSheet({ onClose }: SignaturesSheetProps): ReactElement {
  const isAtLimit = useRows('signatures').length >= MAX_SIGNATURE_COUNT;
  const { title, message } = errorMessages.signature_limit;
  return (
    <Sheet title="Saved signatures" onDismiss={() => onClose(false)}>
      {isAtLimit && <Text>{`${title}. ${message}`}</Text>}
      <SignatureList />
      {!isAtLimit && <Button label="New signature" icon="plus" onPress={() => onClose(true)} />}
    </Sheet>
  );
}
