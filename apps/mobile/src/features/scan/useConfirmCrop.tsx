import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';

const PREVIEW_HEIGHT_FRACTION = 0.45;

interface CropSheetProps {
  previewUri: string;
  onClose: (isConfirmed: boolean) => void;
}

function CropSheet({ previewUri, onClose }: CropSheetProps): ReactElement {
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const buttons = (
    <ButtonRow isInBar>
      <Button label="Whole image" variant="secondary" onPress={() => onClose(false)} />
      <Button label="Crop" onPress={() => onClose(true)} />
    </ButtonRow>
  );
  return (
    <Sheet title="Crop to this page?" footer={buttons} onDismiss={() => onClose(false)}>
      <Image
        source={{ uri: previewUri }}
        cachePolicy="none"
        contentFit="contain"
        accessible
        accessibilityLabel="Preview of the page"
        accessibilityIgnoresInvertColors
        style={{ height }}
      />
    </Sheet>
  );
}

/**
 * Returns a function that shows a proposed crop and resolves true if the user accepts it. A shot
 * that becomes a page at once is not kept, so a wrong crop could not be undone.
 */
export function useConfirmCrop(): (previewPath: string) => Promise<boolean> {
  const { fileSystem } = useServices().platform;
  const { showSheet } = useOverlays();
  return async (previewPath) => {
    const isConfirmed = await showSheet<boolean>((close) => (
      <CropSheet previewUri={fileSystem.getUri(previewPath)} onClose={close} />
    ));
    return isConfirmed === true;
  };
}
