import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { usePhotoToPdf } from './usePhotoToPdf';

export function AddPhotoButtons(): ReactElement {
  const addPhotos = usePhotoToPdf();
  return (
    <ButtonRow>
      <Button
        label="Add photos"
        icon="image-multiple-outline"
        variant="secondary"
        onPress={() => addPhotos('photos')}
      />
      <Button
        label="Take photo"
        icon="camera-outline"
        variant="secondary"
        onPress={() => addPhotos('camera')}
      />
    </ButtonRow>
  );
}
