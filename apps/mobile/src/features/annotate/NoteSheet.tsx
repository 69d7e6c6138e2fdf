import { MAX_ANNOTATION_TEXT_LENGTH, type AnnotationContent } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { useTextForm } from '../documents/useTextForm';
import { describeLengthLimit } from '../forms/fieldText';

interface NoteSheetProps {
  note: AnnotationContent;
  /** If it rejects, the sheet stays open with the text and the error. */
  onSave: (text: string) => Promise<void>;
  onDelete?: () => void;
  onClose: () => void;
}

/** Shows and edits a note. Dismissing the sheet saves changed text, as in a notes app. */
export function NoteSheet({ note, onSave, onDelete, onClose }: NoteSheetProps): ReactElement {
  const savedText = note.text ?? '';
  const { fieldProps, isSubmitting, submitForm } = useTextForm(savedText, async (typedText) => {
    await onSave(typedText);
    onClose();
  });
  const { value: text = '', error, onChangeText } = fieldProps;
  const hasChanged = text !== savedText && text.trim() !== '';
  const isTooLong = text.length > MAX_ANNOTATION_TEXT_LENGTH;
  const problem = isTooLong ? describeLengthLimit(MAX_ANNOTATION_TEXT_LENGTH) : error;

  function dismissSheet(): void {
    if (!hasChanged) onClose();
    else if (!isTooLong) submitForm();
  }

  return (
    <Sheet title={`Page ${note.pageIndex + 1}`} onDismiss={dismissSheet}>
      <TextField
        multiline
        label="Your note"
        autoFocus={savedText === ''}
        value={text}
        error={problem}
        onChangeText={onChangeText}
      />
      <ButtonRow>
        {problem !== undefined && <Button label="Discard" variant="secondary" onPress={onClose} />}
        {problem === undefined && onDelete && (
          <Button
            label="Delete note"
            variant="secondary"
            disabled={isSubmitting}
            onPress={onDelete}
          />
        )}
        <Button
          label={isSubmitting ? 'Saving…' : 'Save note'}
          disabled={!hasChanged || isTooLong || isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </Sheet>
  );
}
