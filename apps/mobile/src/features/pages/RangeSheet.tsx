import { useState, type ReactElement } from 'react';

import type { Chapter } from '../../library/pages/chapters';
import { parsePageRanges, type PageRange } from '../../library/pages/pageRanges';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { describeRange } from './describeRange';
import { PageRangeField } from './PageRangeField';

interface RangeSheetProps {
  pageCount: number;
  chapters: readonly Chapter[];
  onClose: (ranges: PageRange[] | null) => void;
}

export function RangeSheet({ pageCount, chapters, onClose }: RangeSheetProps): ReactElement {
  const [text, setText] = useState('');
  const parsedRanges = parsePageRanges(text, { pageCount, allowsOverlap: true });
  const isValid = parsedRanges.ranges.length > 0 && parsedRanges.errors.length === 0;
  function submitRanges(): void {
    if (isValid) onClose(parsedRanges.ranges);
  }
  return (
    <Sheet title="Select a range" hasTextInput onDismiss={() => onClose(null)}>
      {chapters.map((chapter, index) => (
        <ListRow
          key={index}
          icon="bookmark-outline"
          label={chapter.title || 'Untitled'}
          description={describeRange(chapter)}
          onPress={() => onClose([chapter])}
        />
      ))}
      <PageRangeField
        label="Pages to select"
        // The keyboard would cover the chapters.
        autoFocus={chapters.length === 0}
        value={text}
        parsedRanges={parsedRanges}
        pageCount={pageCount}
        onChangeText={setText}
        onSubmitEditing={submitRanges}
      />
      <Button label="Select" disabled={!isValid} onPress={submitRanges} />
    </Sheet>
  );
}
