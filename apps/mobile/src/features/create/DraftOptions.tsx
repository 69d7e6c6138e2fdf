import type { PageSize } from '@paperdesk/contracts';
import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import type { ImageDraft } from '../../library/images/imageDraft';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { NameField } from '../documents/NameField';
import { FileSizeOptions } from './FileSizeOptions';
import { useEditDraft } from './useImageDraft';

export const PAGE_SIZE_OPTIONS: { value: PageSize; label: string }[] = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
  { value: 'Fit', label: 'Fit image' },
];

const MARGIN_OPTIONS: { value: ImageDraft['marginPoints']; label: string }[] = [
  { value: 0, label: 'None' },
  { value: 18, label: 'Small' },
  { value: 36, label: 'Large' },
];

interface DraftOptionsProps {
  draft: ImageDraft;
  nameFieldRef: Ref<TextInput>;
}

export function DraftOptions({ draft, nameFieldRef }: DraftOptionsProps): ReactElement {
  const editDraft = useEditDraft();
  // The stored name follows a keystroke only after its commit, too late for a controlled input.
  const [name, setName] = useState(draft.name);
  return (
    <>
      <SegmentedControl
        label="Page size"
        options={PAGE_SIZE_OPTIONS}
        value={draft.pageSize}
        onChange={(pageSize) => editDraft(() => ({ pageSize }))}
      />
      {draft.pageSize === 'Fit' ? (
        <Text color="textMuted">Each page is the size of its photo, with no margin.</Text>
      ) : (
        <SegmentedControl
          label="Margin"
          options={MARGIN_OPTIONS}
          value={draft.marginPoints}
          onChange={(marginPoints) => editDraft(() => ({ marginPoints }))}
        />
      )}
      <FileSizeOptions draft={draft} />
      <NameField
        ref={nameFieldRef}
        value={name}
        onChangeText={(text) => {
          setName(text);
          editDraft(() => ({ name: text }));
        }}
      />
    </>
  );
}
