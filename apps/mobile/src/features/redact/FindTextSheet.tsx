import { MAX_QUERY_LENGTH } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export interface FailedSearch {
  query: string;
  error: string;
}

interface FindTextSheetProps {
  /** The previous search, if it found nothing. */
  failedSearch?: FailedSearch;
  onClose: (query: string | null) => void;
}

export function FindTextSheet({ failedSearch, onClose }: FindTextSheetProps): ReactElement {
  const [text, setText] = useState(failedSearch?.query ?? '');
  const [error, setError] = useState(failedSearch?.error);

  function submitQuery(): void {
    if (text.trim() === '') setError('Enter a name, number or phrase');
    else onClose(text.trim());
  }

  return (
    <Sheet title="Find text to redact" hasTextInput onDismiss={() => onClose(null)}>
      <TextField
        label="Name, number or phrase"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitQuery}
      />
      <Button label="Mark all matches" onPress={submitQuery} />
      <Text variant="caption" color="textMuted">
        Search can miss words in scans, pictures and handwriting. Look through the pages and mark
        those yourself.
      </Text>
    </Sheet>
  );
}
