import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createMoveActions, type MoveAction } from '../../ui/moveActions';
import { pageColors, spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PageAnchor } from '../viewer/PageAnchor';
import { getPageFrame, type PageLayout, type PageRect } from '../viewer/pageLayout';
import { SelectionFrame } from '../viewer/SelectionFrame';
import type { PageViewController } from '../viewer/usePageView';
import { CornerHandle, HandleBadge } from './CornerHandle';
import { getMinWidth, MARK_NOUNS } from './marks';
import { moveBox, resizeBox, type PlacementEdit } from './placementEdits';
import { usePlacementDrag } from './usePlacementDrag';
import { usePlacementBox, type EditedBoxes, type Placement } from './usePlacements';

/** Makes even a signature without height a full touch target. */
const TOUCH_OUTSET = TOUCH_TARGET_SIZE / 2;
const ACTION_STEP = spacing.lg;

const EDIT_ACTIONS: (MoveAction & { edit: PlacementEdit })[] = [
  ...createMoveActions(ACTION_STEP).map((action) => ({ ...action, edit: moveBox })),
  { name: 'enlarge', label: 'Make larger', edit: resizeBox, translation: [ACTION_STEP, 0] },
  { name: 'shrink', label: 'Make smaller', edit: resizeBox, translation: [-ACTION_STEP, 0] },
];
const ACCESSIBILITY_ACTIONS = [
  ...EDIT_ACTIONS.map(({ name, label }) => ({ name, label })),
  { name: 'remove', label: 'Remove' },
];

function describeBox(layout: PageLayout, { pageIndex, rect }: PageRect): string {
  const { width, height } = getPageFrame(layout, pageIndex).pageSize;
  const left = Math.round((100 * rect.x) / width);
  const top = Math.round((100 * rect.y) / height);
  return `${left}% from the left, ${top}% from the top, ${Math.round(rect.width)} points wide`;
}

interface PlacementControlsProps {
  placement: Placement;
  editedBoxes: EditedBoxes;
  controller: PageViewController;
  isSelected: boolean;
  onSelect: (id: number) => void;
  onCommit: (id: number, box: PageRect) => void;
  onRemove: (id: number) => void;
}

/** The frame and handles with which a placed mark is moved, resized and removed. */
export function PlacementControls({
  placement,
  editedBoxes,
  controller,
  isSelected,
  onSelect,
  onCommit,
  onRemove,
}: PlacementControlsProps): ReactElement {
  const { sharedViewport } = controller;
  const { mark } = placement;
  const noun = MARK_NOUNS[mark.kind];
  const box = usePlacementBox(placement, editedBoxes);
  const dragOptions = { placement, editedBoxes, controller, onSelect, onCommit };
  const moveGesture = usePlacementDrag(moveBox, dragOptions);
  const resizeGesture = usePlacementDrag(resizeBox, dragOptions);

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'remove') onRemove(placement.id);
    const action = EDIT_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action === undefined) return;
    const editedBox = action.edit(sharedViewport, box.get(), action.translation, getMinWidth(mark));
    editedBoxes.set({ ...editedBoxes.get(), [placement.id]: editedBox });
    onCommit(placement.id, editedBox);
    controller.scrollToRect(editedBox);
    AccessibilityInfo.announceForAccessibility(describeBox(controller.layout, editedBox));
  }

  return (
    <>
      <PageAnchor controller={controller} target={box} outset={TOUCH_OUTSET}>
        <GestureDetector gesture={moveGesture}>
          <View
            accessible
            accessibilityLabel={`Placed ${noun}`}
            aria-valuetext={mark.text}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={runAction}
            collapsable={false}
            style={styles.body}
          >
            <SelectionFrame isSelected={isSelected} />
          </View>
        </GestureDetector>
      </PageAnchor>
      {isSelected && (
        <>
          <CornerHandle corner="topLeft" box={box} sharedViewport={sharedViewport}>
            <Touchable accessibilityLabel={`Remove ${noun}`} onPress={() => onRemove(placement.id)}>
              <HandleBadge icon="close" color={pageColors.danger} />
            </Touchable>
          </CornerHandle>
          <CornerHandle corner="bottomRight" box={box} sharedViewport={sharedViewport}>
            <GestureDetector gesture={resizeGesture}>
              <View testID="resize-handle" collapsable={false}>
                <HandleBadge icon="arrow-top-left-bottom-right" color={pageColors.accent} />
              </View>
            </GestureDetector>
          </CornerHandle>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: TOUCH_OUTSET - spacing.sm },
});
