import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { getMoveMenuItems } from '../create/moveMenu';
import { parsePageNumber } from '../viewer/parsePageNumber';

interface MovePagesSheetProps {
  pageCount: number;
  selectedCount: number;
  firstSelectedIndex: number;
  /** Receives the new index of the first selected page. */
  onClose: (targetIndex: number | null) => void;
}

export function MovePagesSheet({
  pageCount,
  selectedCount,
  firstSelectedIndex,
  onClose,
}: MovePagesSheetProps): ReactElement {
  const [text, setText] = useState('');
  const targetIndex = parsePageNumber(text, pageCount);
  const isInvalid = text.trim() !== '' && targetIndex === null;
  // The selected pages move as one item.
  const menuItems = getMoveMenuItems(firstSelectedIndex, pageCount - selectedCount + 1, onClose);

  function submitTarget(): void {
    if (targetIndex !== null) onClose(targetIndex);
  }

  return (
    <Sheet title={`Move ${formatCount(selectedCount, 'page')}`} onDismiss={() => onClose(null)}>
      <TextField
        label="Move to page"
        placeholder={`1 to ${pageCount}`}
        inputMode="numeric"
        returnKeyType="done"
        value={text}
        error={isInvalid ? `Enter a number from 1 to ${pageCount}` : undefined}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
      />
      <Button label="Move there" disabled={targetIndex === null} onPress={submitTarget} />
      <View>
        {menuItems.map((item) => (
          <ListRow key={item.label} {...item} />
        ))}
      </View>
    </Sheet>
  );
}
