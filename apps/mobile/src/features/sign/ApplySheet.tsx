import { useState, type ReactElement } from 'react';

import type { PlacedMark } from '../../library/signatures/placedMarks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { OptionRow } from '../forms/OptionList';

type Marks = readonly Pick<PlacedMark, 'mark'>[];

export function countSignatures(marks: Marks): number {
  return marks.filter(({ mark }) => mark.kind === 'signature').length;
}

/** Returns, for example, "1 signature and 2 stamps". */
export function describeMarks(marks: Marks): string {
  const signatureCount = countSignatures(marks);
  return Object.entries({ signature: signatureCount, stamp: marks.length - signatureCount })
    .flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []))
    .join(' and ');
}

/** Names the pages, since a placed mark may have been scrolled out of view. */
function describePages(marks: readonly PlacedMark[]): string {
  const pageNumbers = [...new Set(marks.map(({ pageIndex }) => pageIndex + 1))];
  pageNumbers.sort((first, second) => first - second);
  return `${pageNumbers.length === 1 ? 'page' : 'pages'} ${pageNumbers.join(', ')}`;
}

interface ApplySheetProps {
  marks: readonly PlacedMark[];
  hasFields: boolean;
  onClose: (choice: { makesReadOnly: boolean } | null) => void;
}

export function ApplySheet({ marks, hasFields, onClose }: ApplySheetProps): ReactElement {
  const [makesReadOnly, setMakesReadOnly] = useState(false);
  const title = countSignatures(marks) > 0 ? 'Apply signature permanently?' : 'Apply permanently?';
  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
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
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
        <Button label="Apply" onPress={() => onClose({ makesReadOnly })} />
      </ButtonRow>
    </Sheet>
  );
}
