import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { pageColors } from '../../ui/theme';
import { getRequestKey, type PageImage } from './pageImageCache';
import type { PageFrame } from './pageLayout';
import { getViewport, type SharedViewport } from './sharedViewport';
import { getFrameMatrix } from './viewport';

interface ImageLayerProps {
  frame: PageFrame;
  image: PageImage;
  onDisplay?: () => void;
}

/** A transform positions the image, because layout is rounded to pixels before the zoom applies. */
function ImageLayer({ frame, image, onDisplay }: ImageLayerProps): ReactElement {
  const region = image.request.region ?? { x: 0, y: 0, ...frame.pageSize };
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  const transform = [
    { translateX: region.x * frame.scale },
    { translateY: region.y * frame.scale },
    { scaleX: (region.width * frame.scale) / width },
    { scaleY: (region.height * frame.scale) / height },
  ];
  return (
    <Image
      testID={`page-${image.request.region ? 'detail' : 'image'}-${frame.pageIndex}`}
      source={{ uri: image.uri }}
      cachePolicy="none"
      contentFit="fill"
      onDisplay={onDisplay}
      style={[styles.layer, { width, height, transform }]}
    />
  );
}

/** Keeps the previous detail image until its replacement is on screen. */
function DetailLayers({ frame, image }: ImageLayerProps): ReactElement[] {
  const [displayedImage, setDisplayedImage] = useState(image);
  const isReplacing = getRequestKey(displayedImage.request) !== getRequestKey(image.request);
  return (isReplacing ? [displayedImage, image] : [image]).map((layerImage) => (
    <ImageLayer
      key={getRequestKey(layerImage.request)}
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
      {baseImage && <ImageLayer frame={frame} image={baseImage} />}
      {detailImage && <DetailLayers frame={frame} image={detailImage} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  paper: { backgroundColor: pageColors.paper, pointerEvents: 'none' },
});
