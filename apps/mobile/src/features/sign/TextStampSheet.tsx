import { useState, type ReactElement } from 'react';

import { useEngineQuery } from '../../services/useEngineQuery';
import { Button } from '../../ui/Button';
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

/** Asks for the text of a stamp, and accepts only text that the engine can write. */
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

  return (
    <Sheet
      title={initialText ? 'Edit text' : 'Add text'}
      hasTextInput
      onDismiss={() => onClose(null)}
    >
      <TextField
        autoFocus
        multiline
        label="Your text"
        value={typedText}
        error={problem}
        onChangeText={setTypedText}
      />
      <Button
        label="Place text"
        disabled={isPending || problem !== undefined || !outline?.width}
        onPress={() => onClose(text)}
      />
    </Sheet>
  );
}
