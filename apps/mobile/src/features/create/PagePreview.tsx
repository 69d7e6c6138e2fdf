import { getRotatedSize, layOutImagePage, type ImageLayoutOptions } from '@paperdesk/geometry';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { DraftImage } from '../../library/images/imageDraft';
import { useServices } from '../../services/services';
import { pageColors } from '../../ui/theme';

/** Width divided by height. It lies between the ratios of A4 and Letter. */
const FRAME_ASPECT_RATIO = 0.75;

function formatPercentage(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

interface PagePreviewProps extends ImageLayoutOptions {
  image: DraftImage;
}

/** Draws the page as it will be in the PDF, within a frame of a fixed aspect ratio. */
export function PagePreview({ image, ...layoutOptions }: PagePreviewProps): ReactElement {
  const { fileSystem } = useServices().platform;
  const { previewPath, rotationDegrees } = image;
  const page = layOutImagePage(getRotatedSize(image, rotationDegrees), layoutOptions);
  const unrotatedSize = getRotatedSize(page.imageRect, rotationDegrees);
  const relativeWidth = page.width / page.height / FRAME_ASPECT_RATIO;
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.page,
          {
            width: formatPercentage(Math.min(1, relativeWidth)),
            height: formatPercentage(Math.min(1, 1 / relativeWidth)),
          },
        ]}
      >
        <Image
          source={{ uri: fileSystem.getUri(previewPath) }}
          cachePolicy="none"
          style={{
            width: formatPercentage(unrotatedSize.width / page.width),
            height: formatPercentage(unrotatedSize.height / page.height),
            transform: [{ rotate: `${rotationDegrees}deg` }],
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    pointerEvents: 'none',
    aspectRatio: FRAME_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: pageColors.paper },
});
