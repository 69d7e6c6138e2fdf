import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { PhotoLayout } from './photoLayout';

interface PhotoProps {
  uri: string;
  layout: PhotoLayout;
  /** Scales the layout about the view's origin. A transform would blur the image. */
  zoom?: number;
  accessibilityLabel?: string;
}

export function Photo({ uri, layout, zoom = 1, accessibilityLabel }: PhotoProps): ReactElement {
  const { x, y, width, height } = layout.frame;
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="fill"
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={{
        position: 'absolute',
        left: zoom * x,
        top: zoom * y,
        width: zoom * width,
        height: zoom * height,
        transform: [{ rotate: `${layout.rotationDegrees}deg` }],
      }}
    />
  );
}
