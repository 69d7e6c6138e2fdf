import { MAX_NAME_LENGTH } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import { renameDocument } from '../../library/renameDocument';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { useTextForm } from '../documents/useTextForm';

interface RenameSheetProps {
  document: DocumentRow;
  onClose: () => void;
}

export function RenameSheet({ document, onClose }: RenameSheetProps): ReactElement {
  const { library } = useServices();
  const { fieldProps, isSubmitting, submitForm } = useTextForm(document.name, async (name) => {
    await renameDocument(library, document.id, name);
    onClose();
  });
  return (
    <Sheet title="Rename" hasTextInput onDismiss={onClose}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        maxLength={Math.max(MAX_NAME_LENGTH, document.name.length)}
        {...fieldProps}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" disabled={isSubmitting} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
