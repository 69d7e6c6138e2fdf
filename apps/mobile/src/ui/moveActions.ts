import type { Point } from '@paperdesk/contracts';

/** A screen reader's equivalent of a drag by `translation`, in dp. */
export interface MoveAction {
  name: string;
  label: string;
  translation: Point;
}

export function createMoveActions(distance: number): MoveAction[] {
  return [
    { name: 'moveUp', label: 'Move up', translation: [0, -distance] },
    { name: 'moveDown', label: 'Move down', translation: [0, distance] },
    { name: 'moveLeft', label: 'Move left', translation: [-distance, 0] },
    { name: 'moveRight', label: 'Move right', translation: [distance, 0] },
  ];
}
