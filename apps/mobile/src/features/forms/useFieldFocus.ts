import { useCallback, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { listTabStops, type EditableField } from '../../library/forms/editableFields';
import { useServices } from '../../services/services';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import type { PageViewController } from '../viewer/usePageView';
import { getFieldLabel } from './fieldText';
import type { FieldEditor } from './useFieldEditor';
import type { FormState } from './useForm';

/** In dp per point. The 8-point captions of a tax form are legible at this scale. */
const MIN_FOCUS_SCALE = 1.3;

interface FocusOptions {
  keepsZoom?: boolean;
  onFocus?: () => void;
}

export interface FieldFocus {
  focusedField: EditableField | undefined;
  tabStops: readonly EditableField[];
  /** The index of the focused field in `tabStops`. */
  stopIndex: number;
  /**
   * Focuses `entry`, or nothing if it is undefined, and then calls `onFocus`. The focus stays if
   * the typed text is invalid or the user declines to edit the document.
   */
  focusField: (entry: EditableField | undefined, options?: FocusOptions) => void;
}

/** Shows `entry` whenever the keyboard takes height from the view, also after a scroll. */
function useRevealOnShrink(entry: EditableField | undefined, controller: PageViewController): void {
  const { size } = controller.sharedViewport;
  const revealEntry = useCallback(
    () => entry && controller.scrollToRect(entry),
    [entry, controller],
  );
  useAnimatedReaction(
    () => size.get().height,
    (height, previousHeight) => {
      if (previousHeight !== null && height < previousHeight) scheduleOnRN(revealEntry);
    },
  );
}

export function useFieldFocus(
  documentId: string,
  form: FormState,
  editor: FieldEditor,
  controller: PageViewController,
): FieldFocus {
  const { haptics } = useServices().platform;
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();
  const [focusedField, setFocusedField] = useState<EditableField>();
  const tabStops = useMemo(() => listTabStops(form.fields), [form.fields]);
  // Values are saved without another question, so it is asked before the first edit.
  const isEditConfirmed = useRef(Object.keys(form.unsavedValues).length > 0);
  const zoomBeforeFocus = useRef(1);
  useRevealOnShrink(controller.isReady ? focusedField : undefined, controller);

  function revealField(entry: EditableField, keepsZoom: boolean): void {
    if (focusedField === undefined) zoomBeforeFocus.current = controller.getZoom();
    controller.centerOnRect(entry, keepsZoom ? 0 : MIN_FOCUS_SCALE);
    AccessibilityInfo.announceForAccessibility(getFieldLabel(entry.field));
  }

  return {
    focusedField,
    tabStops,
    stopIndex: tabStops.findIndex(({ field }) => field === focusedField?.field),
    focusField: (entry, { keepsZoom = false, onFocus } = {}) =>
      runTask(async () => {
        if (!(await editor.finishEdit())) return haptics.playFeedback('error');
        // Filling removes XFA, which a certification does not allow even where it allows filling.
        const editKind = form.xfaKind === 'none' ? 'fill' : 'sign';
        if (entry) {
          isEditConfirmed.current ||= await confirmEdit(documentId, editKind);
          if (!isEditConfirmed.current) return;
        }

        setFocusedField(entry);
        if (entry) revealField(entry, keepsZoom);
        else if (focusedField) controller.limitZoom(zoomBeforeFocus.current);
        if (!entry?.field.acceptsText) Keyboard.dismiss();
        onFocus?.();
      }),
  };
}
