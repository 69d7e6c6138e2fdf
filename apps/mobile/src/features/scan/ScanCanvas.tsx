import type { ScanSettings } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftImage } from '../../library/images/imageDraft';
import { useEngineQuery } from '../../services/useEngineQuery';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { spacing, useColors } from '../../ui/theme';
import { layOutPhoto, type PhotoLayout } from './photoLayout';

/** Keeps the corner handles whole, and clear of Android's back gesture. */
const PHOTO_INSET = spacing.xxl;

export interface RenderedPhoto {
  uri: string;
  layout: PhotoLayout;
  /** At full resolution, in pixels. */
  imageSize: Size;
  viewSize: Size;
}

interface ScanCanvasProps {
  image: DraftImage;
  scan: ScanSettings;
  /** A hidden canvas keeps its rendering. */
  isHidden?: boolean;
  children: (photo: RenderedPhoto) => ReactNode;
}

/** Renders `image` with `scan` and fits it to the available space. */
export function ScanCanvas({
  image,
  scan,
  isHidden,
  children,
}: ScanCanvasProps): ReactElement | null {
  const colors = useColors();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const { result, errorCode, isPending, retry } = useEngineQuery('renderScan', {
    imagePath: image.path,
    scan,
  });
  if (isHidden) return null;
  if (errorCode) return <ErrorState errorCode={errorCode} onRetry={retry} />;
  if (result === undefined) return <LoadingState label="Preparing the page…" />;

  const { imageBase64, ...imageSize } = result;
  return (
    <View
      style={[styles.canvas, { backgroundColor: colors.canvas }, isPending && styles.outdated]}
      aria-busy={isPending}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSize({ width: layout.width, height: layout.height })
      }
    >
      {viewSize &&
        children({
          uri: `data:image/jpeg;base64,${imageBase64}`,
          layout: layOutPhoto(imageSize, image.rotationDegrees, viewSize, PHOTO_INSET),
          imageSize,
          viewSize,
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  outdated: { opacity: 0.6 },
});
