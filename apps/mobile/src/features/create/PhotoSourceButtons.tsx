import type { ReactElement } from 'react';

import { ToolbarButton } from '../../ui/Toolbar';
import type { PhotoSource } from './usePickPhotos';

interface PhotoSourceButtonsProps {
  onPress: (source: PhotoSource) => void;
  disabled?: boolean;
}

/** The buttons of a Toolbar that add photos. */
export function PhotoSourceButtons({ onPress, disabled }: PhotoSourceButtonsProps): ReactElement {
  return (
    <>
      <ToolbarButton
        label="Add photos"
        icon="image-plus-outline"
        disabled={disabled}
        onPress={() => onPress('photos')}
      />
      <ToolbarButton
        label="Take photo"
        icon="camera-plus-outline"
        disabled={disabled}
        onPress={() => onPress('camera')}
      />
    </>
  );
}
