import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { Message } from '../errorMessages';
import { useDialogs } from './useDialogs';
import { useTask } from './useTask';

/**
 * Asks before the screen is left while `hasChanges` is true. Returns a function to call once the
 * changes are saved, after which the screen is left without the question.
 */
export function useDiscardConfirmation(
  hasChanges: boolean,
  question: Message,
  onDiscard?: () => Promise<void>,
): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const runTask = useTask();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
      return;
    }
    runTask(async () => {
      const isConfirmed = await confirmAction({
        ...question,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      navigation.dispatch(data.action);
      await onDiscard?.();
    });
  });

  return useCallback(() => {
    isSaved.current = true;
  }, []);
}
