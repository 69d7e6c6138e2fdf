import { MAX_QUERY_LENGTH } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';

import { findTextRegions } from '../../library/redaction/findTextRegions';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { describePages } from './describePages';
import type { Mark } from './useMarks';

function describeUnsearchedPages(pageCount: number): string {
  return `${formatCount(pageCount, 'page')} had no text to search. For scans, use Make searchable first or mark them yourself.`;
}

interface FindTextSheetProps {
  source: DocumentSource;
  onClose: (marks: Mark[] | null) => void;
}

export function FindTextSheet({ source, onClose }: FindTextSheetProps): ReactElement {
  const { document, info } = source;
  const { library } = useServices();
  const { showToast } = useOverlays();
  const { showMessage } = useDialogs();
  const runTask = useTask();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const query = text.trim();

  function markMatches(): void {
    if (query === '') return setError('Enter a name, number or phrase');
    runTask(async (task) => {
      task.showProgress('Searching…', { isCancellable: true });
      const { regions, textPageCount } = await findTextRegions(library, document.id, query, task);
      task.hideProgress();
      const isComplete = textPageCount === info.pageCount;
      const warning = describeUnsearchedPages(info.pageCount - textPageCount);
      if (regions.length === 0)
        return setError(isComplete ? 'No matches' : `No matches. ${warning}`);

      const marks = regions.map((region) => ({ ...region, query }));
      onClose(marks);
      const summary = `Marked ${formatCount(marks.length, 'area')} on ${describePages(marks)}`;
      if (isComplete) showToast(summary);
      else await showMessage({ title: summary, message: warning });
    });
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
        onSubmitEditing={markMatches}
      />
      <Button label="Mark all matches" onPress={markMatches} />
      <Text variant="caption" color="textMuted">
        Search can miss words in scans, pictures and handwriting. Look through the pages and mark
        those yourself.
      </Text>
    </Sheet>
  );
}
