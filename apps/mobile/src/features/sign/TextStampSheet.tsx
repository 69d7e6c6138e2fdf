import { useState, type ReactElement } from 'react';

import { useEngineQuery } from '../../services/useEngineQuery';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { errorMessages } from '../../ui/errorMessages';
import { Sheet } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { describeLengthLimit, describeUnsupportedCharacters } from '../forms/fieldText';
import { getStampTextBlock } from './marks';

const MAX_STAMP_LENGTH = 1_000;

interface TextStampSheetProps {
  initialText: string;
  onClose: (text: string | null) => void;
}

/**
 * Asks for the text of a stamp, and accepts only text that the engine can write. Dismissing the
 * sheet places changed text, so that the back button does not discard it.
 */
export function TextStampSheet({ initialText, onClose }: TextStampSheetProps): ReactElement {
  const [typedText, setTypedText] = useState(initialText);
  const text = typedText.trim();
  const block = getStampTextBlock(text.slice(0, MAX_STAMP_LENGTH));
  const { result: outline, errorCode, isPending } = useEngineQuery('layoutText', block);

  function findProblem(): string | undefined {
    if (text.length > MAX_STAMP_LENGTH) return describeLengthLimit(MAX_STAMP_LENGTH);
    if (errorCode) return errorMessages[errorCode].title;
    return describeUnsupportedCharacters(outline?.unsupportedCharacters ?? []);
  }
  const problem = findProblem();
  const hasChanged = text !== initialText && text !== '';
  const canPlace = !isPending && problem === undefined && Boolean(outline?.width);

  function dismissSheet(): void {
    if (!hasChanged) onClose(null);
    else if (canPlace) onClose(text);
  }

  return (
    <Sheet title={initialText ? 'Edit text' : 'Add text'} hasTextInput onDismiss={dismissSheet}>
      <TextField
        autoFocus
        multiline
        label="Your text"
        value={typedText}
        error={problem}
        onChangeText={setTypedText}
      />
      <ButtonRow>
        {hasChanged && <Button label="Discard" variant="secondary" onPress={() => onClose(null)} />}
        <Button label="Place text" disabled={!canPlace} onPress={() => onClose(text)} />
      </ButtonRow>
    </Sheet>
  );
}
