import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SignatureRow } from '../../library/schema';
import { deleteSignature } from '../../library/signatures/savedSignatures';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { errorMessages } from '../../ui/errorMessages';
import { ErrorText } from '../../ui/ErrorText';
import { formatDate } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { SignatureImage } from './SignatureImage';

interface SignatureListItemProps {
  signature: SignatureRow;
  signatureNumber: number;
}

/** Confirms and reports a deletion in place, because a sheet cannot open above another sheet. */
function SignatureListItem({ signature, signatureNumber }: SignatureListItemProps): ReactElement {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const isLargeText = useIsLargeText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteSignature(library, signature.id).catch((error: unknown) => {
      reportError(error);
      setErrorCode(getErrorCode(error));
    });
  }

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <View style={styles.image}>
          <SignatureImage signature={signature} />
        </View>
        <View style={styles.text}>
          {!isLargeText && <Text variant="bodyStrong">{`Signature ${signatureNumber}`}</Text>}
          <Text variant="caption" color="textMuted">
            {formatDate(signature.createdAt)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="danger"
          accessibilityLabel={`Delete signature ${signatureNumber}`}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {errorCode && <ErrorText message={errorMessages[errorCode].title} />}
      {isConfirming && (
        <>
          <Text>Delete this signature? Documents you already signed will keep it.</Text>
          <ButtonRow>
            <Button label="Keep" variant="secondary" onPress={() => setIsConfirming(false)} />
            <Button label="Delete" variant="danger" onPress={confirmDeletion} />
          </ButtonRow>
        </>
      )}
    </View>
  );
}

/** The saved signatures, each with a delete button. */
export function SignatureList(): ReactElement {
  const signatures = useRows('signatures');
  if (signatures.length === 0) {
    return <Text color="textMuted">No saved signatures. You can draw one when you sign.</Text>;
  }
  return (
    <View style={styles.list}>
      {signatures.map((signature, index) => (
        <SignatureListItem key={signature.id} signature={signature} signatureNumber={index + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 112 },
  text: { flex: 1 },
});
