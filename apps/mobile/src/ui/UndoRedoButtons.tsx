import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

interface UndoRedoButtonsProps {
  onUndo: (() => void) | undefined;
  onRedo: (() => void) | undefined;
}

/** A button without its callback is disabled. */
export function UndoRedoButtons({ onUndo, onRedo }: UndoRedoButtonsProps): ReactElement {
  return (
    <>
      <IconButton icon="undo" accessibilityLabel="Undo" disabled={!onUndo} onPress={onUndo} />
      <IconButton icon="redo" accessibilityLabel="Redo" disabled={!onRedo} onPress={onRedo} />
    </>
  );
}
