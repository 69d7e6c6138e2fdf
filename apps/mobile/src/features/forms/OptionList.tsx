import { listSelectedValues, type FieldValue, type FormField } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { toggleOption } from '../../library/forms/editableFields';
import { OptionRow } from '../../ui/OptionRow';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';

const MAX_WINDOW_FRACTION = 0.3;
/** Half of the last row shows that the list scrolls. */
const ROW_COUNT_WITH_KEYBOARD = 1.5;
const ROW_COUNT = 4.5;

interface OptionListProps {
  field: FormField;
  value: FieldValue;
  onChange: (value: FieldValue) => void;
}

/** The options of a check box, radio group, drop-down or list. */
export function OptionList({ field, value, onChange }: OptionListProps): ReactElement {
  const { height } = useWindowDimensions();
  const rowCount = field.acceptsText ? ROW_COUNT_WITH_KEYBOARD : ROW_COUNT;
  const isCheckBox = field.type === 'checkbox';
  return (
    <FlatList
      data={field.options}
      extraData={value}
      keyboardShouldPersistTaps="always"
      style={{ maxHeight: Math.min(rowCount * TOUCH_TARGET_SIZE, height * MAX_WINDOW_FRACTION) }}
      renderItem={({ item }) => (
        <OptionRow
          label={isCheckBox ? 'Check this box' : item.label.trim() || 'None'}
          role={isCheckBox || field.isMultiSelect ? 'checkbox' : 'radio'}
          isChecked={value === true || listSelectedValues(value).includes(item.value)}
          onPress={() => onChange(toggleOption(field, value, item.value))}
        />
      )}
    />
  );
}
