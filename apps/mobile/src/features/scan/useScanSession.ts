import { DEFAULT_SCAN_SETTINGS, type ScanSettings } from '@paperdesk/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

import { editImageDraft, type DraftImage, type ImageDraft } from '../../library/images/imageDraft';
import { scanDraftImages, type OtherImagesEdit } from '../../library/images/scanDraftImages';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { useEditDraft } from '../create/useImageDraft';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'The page will keep the crop and the look that it had before.',
};

interface ScanSession {
  scan: ScanSettings;
  changeScan: (changes: Partial<ScanSettings>) => void;
  detectPage: () => void;
  /** Saves the settings and leaves the screen. */
  applyScan: (otherImages: OtherImagesEdit) => void;
}

/** Each change is also stored in the draft, from which it is restored after process termination. */
export function useScanSession({ unfinishedScan }: ImageDraft, image: DraftImage): ScanSession {
  const { engine, library } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const editDraft = useEditDraft();
  const runTask = useTask();
  const imagePath = image.path;
  const restoredScan = unfinishedScan?.imagePath === imagePath ? unfinishedScan.scan : undefined;
  const [proposedScan, setProposedScan] = useState(image.scan ?? DEFAULT_SCAN_SETTINGS);
  const [editedScan, setEditedScan] = useState(restoredScan);
  const scan = editedScan ?? proposedScan;
  const allowLeaving = useDiscardConfirmation(editedScan !== undefined, DISCARD_QUESTION, () =>
    editImageDraft(library, () => ({ unfinishedScan: undefined })),
  );

  function changeScan(changes: Partial<ScanSettings>): void {
    const newScan = { ...scan, ...changes };
    setEditedScan(newScan);
    editDraft(() => ({ unfinishedScan: { imagePath, scan: newScan } }));
  }

  function runDetection(onResult: (detectedScan: ScanSettings) => void): void {
    runTask(async (task) => {
      task.showProgress('Finding the page…', { isCancellable: true });
      const { corners } = await engine.call(
        'detectCorners',
        { imagePath },
        { signal: task.signal },
      );
      onResult({ ...scan, corners });
      if (corners === null) showToast('No page edges found. Drag the corners to crop.');
    });
  }

  const proposeCrop = useEffectEvent(() => {
    if (image.scan === undefined && editedScan === undefined) runDetection(setProposedScan);
  });
  useEffect(() => proposeCrop(), []);

  function applyScan(otherImages: OtherImagesEdit): void {
    runTask(async (task) => {
      task.showProgress('Scanning…', { isCancellable: true });
      await scanDraftImages(library, { imagePath, scan, otherImages }, task);
      allowLeaving();
      navigation.goBack();
    });
  }

  return { scan, changeScan, detectPage: () => runDetection(changeScan), applyScan };
}
