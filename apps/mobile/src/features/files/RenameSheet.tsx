import type { ReactElement } from 'react';

import { renameDocument } from '../../library/renameDocument';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { NameField } from '../documents/NameField';
import { findNameProblem } from '../documents/nameMessages';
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
  const isValid = findNameProblem(fieldProps.value ?? '') === undefined;
  return (
    <Sheet title="Rename" hasTextInput onDismiss={onClose}>
      <NameField autoFocus {...fieldProps} onSubmitEditing={isValid ? submitForm : undefined} />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" disabled={isSubmitting || !isValid} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
