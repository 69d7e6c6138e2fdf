import { usePreventRemove } from '@react-navigation/native';

import { countDraftImages, discardImageDraft } from '../../library/images/imageDraft';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';

/** Discards the draft when the screen is left, after a confirmation if it has images. */
export function useDiscardOnLeave(): void {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();
  const runTask = useTask();

  function confirmDiscard(imageCount: number): Promise<boolean> {
    return dialogs.confirmAction({
      title: `Discard ${formatCount(imageCount, 'page')}?`,
      message:
        "The PDF hasn't been created yet. Photos taken in Paperdesk will be lost. Your photo library isn't changed.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(true, ({ data }) =>
    runTask(async () => {
      const imageCount = countDraftImages(library);
      if (imageCount > 0 && !(await confirmDiscard(imageCount))) return;
      // A full disk must not keep the user on this screen.
      await discardImageDraft(library).finally(() => navigation.dispatch(data.action));
    }),
  );
}
