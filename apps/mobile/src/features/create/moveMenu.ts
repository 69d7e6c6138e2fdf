import type { MenuItem } from '../../ui/overlays/useDialogs';

/** Returns the alternatives to dragging the item at `index`. No two have the same target. */
export function getMoveMenuItems(
  index: number,
  itemCount: number,
  moveItem: (targetIndex: number) => void,
): MenuItem[] {
  const lastIndex = itemCount - 1;
  const items: (MenuItem | false)[] = [
    index > 1 && { label: 'Move to start', icon: 'page-first', onPress: () => moveItem(0) },
    index > 0 && { label: 'Move earlier', icon: 'arrow-left', onPress: () => moveItem(index - 1) },
    index < lastIndex && {
      label: 'Move later',
      icon: 'arrow-right',
      onPress: () => moveItem(index + 1),
    },
    index < lastIndex - 1 && {
      label: 'Move to end',
      icon: 'page-last',
      onPress: () => moveItem(lastIndex),
    },
  ];
  return items.filter((item) => item !== false);
}
