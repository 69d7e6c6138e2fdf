import type { Rect } from '@paperdesk/contracts';
import { transformRect, type Size } from '@paperdesk/geometry';
import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { pageColors } from '../../ui/theme';
import { getRequestKey, type PageImage } from './pageImageCache';
import type { PageFrame } from './pageLayout';
import { getViewport, type SharedViewport } from './sharedViewport';
import { getFrameMatrix } from './viewport';

interface PageImageProps {
  frame: PageFrame;
  image: PageImage;
}

interface ImageLayerProps extends PageImageProps {
  testID: string | undefined;
  onDisplay: () => void;
}

/** Returns the part of the displayed page that `image.uri` shows, in points. */
function getCoveredRegion({ request, width, height, contentBounds }: PageImage, page: Size): Rect {
  const region = request.region ?? { x: 0, y: 0, ...page };
  if (contentBounds === undefined) return region;
  const [scaleX, scaleY] = [region.width / width, region.height / height];
  return transformRect(contentBounds, [scaleX, 0, 0, scaleY, region.x, region.y]);
}

/** A transform positions the image, because layout is rounded to pixels before the zoom applies. */
function ImageLayer({ frame, image, testID, onDisplay }: ImageLayerProps): ReactElement {
  const region = getCoveredRegion(image, frame.pageSize);
  const pixelSize = image.contentBounds ?? image;
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const transform = [
    { translateX: region.x * frame.scale },
    { translateY: region.y * frame.scale },
    { scaleX: (region.width * frame.scale) / width },
    { scaleY: (region.height * frame.scale) / height },
  ];
  return (
    <Image
      testID={testID}
      source={{ uri: image.uri }}
      cachePolicy="none"
      contentFit="fill"
      onDisplay={onDisplay}
      style={[styles.layer, { width, height, transform }]}
    />
  );
}

function getLayerKey({ request, contentBounds }: PageImage): string {
  return JSON.stringify([getRequestKey(request), contentBounds]);
}

/**
 * Keeps the previous image in its own view until its replacement is on screen. A native view shows
 * its old pixels while it decodes a new source, and would stretch them to the new bounds.
 */
function ImageLayers({ frame, image }: PageImageProps): ReactElement[] {
  const [displayedImage, setDisplayedImage] = useState(image);
  const isReplacing = getLayerKey(displayedImage) !== getLayerKey(image);
  const testID = `page-${image.request.region ? 'detail' : 'image'}-${frame.pageIndex}`;
  return (isReplacing ? [displayedImage, image] : [image]).map((layerImage) => (
    <ImageLayer
      key={getLayerKey(layerImage)}
      testID={layerImage === image ? testID : undefined}
      frame={frame}
      image={layerImage}
      onDisplay={() => setDisplayedImage(layerImage)}
    />
  ));
}

interface PageSurfaceProps {
  frame: PageFrame;
  sharedViewport: SharedViewport;
  baseImage: PageImage | undefined;
  detailImage: PageImage | undefined;
}

/** One page's paper and images, which follow the viewport on the UI thread. */
export const PageSurface = memo(function PageSurface({
  frame,
  sharedViewport,
  baseImage,
  detailImage,
}: PageSurfaceProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const viewport = getViewport(sharedViewport);
    const [, , , , translateX, translateY] = getFrameMatrix(frame, viewport);
    return { transform: [{ translateX }, { translateY }, { scale: viewport.zoom }] };
  });
  const size = { width: frame.width, height: frame.height };
  return (
    <Animated.View
      testID={`page-${frame.pageIndex}`}
      accessibilityIgnoresInvertColors
      style={[styles.layer, styles.paper, size, animatedStyle]}
    >
      {baseImage && <ImageLayers frame={frame} image={baseImage} />}
      {detailImage && <ImageLayers frame={frame} image={detailImage} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  paper: { backgroundColor: pageColors.paper, pointerEvents: 'none' },
});
