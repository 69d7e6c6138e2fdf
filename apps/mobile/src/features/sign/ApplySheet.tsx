import { useState, type ReactElement } from 'react';

import type { PlacedMark } from '../../library/signatures/placedMarks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { countSignatures, describeMarks, describePages } from './describeMarks';

interface ApplySheetProps {
  marks: readonly PlacedMark[];
  hasFields: boolean;
  onClose: (choice: { makesReadOnly: boolean } | null) => void;
}

export function ApplySheet({ marks, hasFields, onClose }: ApplySheetProps): ReactElement {
  const [makesReadOnly, setMakesReadOnly] = useState(false);
  const title = countSignatures(marks) > 0 ? 'Apply signature permanently?' : 'Apply permanently?';
  const buttons = (
    <ButtonRow isInBar>
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
      <Button label="Apply" onPress={() => onClose({ makesReadOnly })} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={buttons} onDismiss={() => onClose(null)}>
      <Text>
        {`${describeMarks(marks)} on ${describePages(marks)} will become part of the PDF and can't be moved or removed.`}
      </Text>
      {hasFields && (
        <OptionRow
          role="checkbox"
          label="Make the fields read-only"
          description="The answers can't be edited afterwards. Leave this off if someone else still has to fill in a part."
          isChecked={makesReadOnly}
          onPress={() => setMakesReadOnly(!makesReadOnly)}
        />
      )}
    </Sheet>
  );
}
