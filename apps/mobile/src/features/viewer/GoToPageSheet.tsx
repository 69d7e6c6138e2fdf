import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { parsePageNumber } from './parsePageNumber';

interface GoToPageSheetProps {
  pageCount: number;
  onClose: (pageIndex: number | null) => void;
}

export function GoToPageSheet({ pageCount, onClose }: GoToPageSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitPageNumber(): void {
    const pageIndex = parsePageNumber(text, pageCount);
    if (pageIndex === null) setError(`Enter a number from 1 to ${pageCount}`);
    else onClose(pageIndex);
  }

  return (
    <Sheet title="Go to page" onDismiss={() => onClose(null)}>
      <TextField
        label="Page number"
        placeholder={`1 to ${pageCount}`}
        autoFocus
        inputMode="numeric"
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitPageNumber}
      />
      <Button label="Go" onPress={submitPageNumber} />
    </Sheet>
  );
}
