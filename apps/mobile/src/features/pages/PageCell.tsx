import { getRotatedSize } from '@paperdesk/geometry';
import { Image, type ImageStyle } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlannedPage } from '../../library/pages/pagePlan';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import {
  CORNER_RADIUS,
  EDGE_WIDTH,
  MAX_BAR_FONT_SCALE,
  pageColors,
  spacing,
  useColors,
} from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { PageImage } from '../viewer/pageImageCache';
import { ThumbnailAnnotations } from './ThumbnailAnnotations';
import { usePageThumbnail } from './usePageThumbnail';

/** Width over height of the area in which a page is centered. */
const FRAME_ASPECT_RATIO = 0.76;

/** Positions an image, which lacks its white margins, on its page. */
function getImageStyle({ width, height, contentBounds }: PageImage): ImageStyle {
  const bounds = contentBounds ?? { x: 0, y: 0, width, height };
  return {
    position: 'absolute',
    left: `${(100 * bounds.x) / width}%`,
    top: `${(100 * bounds.y) / height}%`,
    width: `${(100 * bounds.width) / width}%`,
    height: `${(100 * bounds.height) / height}%`,
  };
}

function PageThumbnail({ page }: { page: PlannedPage }): ReactElement {
  const { image, hasFailed } = usePageThumbnail(page);
  const { geometry, rotationDegrees } = page;
  const rotatedSize = getRotatedSize(geometry, rotationDegrees);
  const frameWidthPoints = Math.max(rotatedSize.width, rotatedSize.height * FRAME_ASPECT_RATIO);
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.paper,
          {
            width: `${(100 * geometry.width) / frameWidthPoints}%`,
            aspectRatio: geometry.width / geometry.height,
            transform: [{ rotate: `${rotationDegrees}deg` }],
          },
        ]}
      >
        {image && (
          <Image
            testID="page-thumbnail"
            source={{ uri: image.uri }}
            recyclingKey={page.key}
            cachePolicy="none"
            contentFit="fill"
            accessibilityIgnoresInvertColors
            style={getImageStyle(image)}
          />
        )}
        <ThumbnailAnnotations page={page} />
        {hasFailed && (
          <Text variant="toolbar" maxFontSizeMultiplier={1} style={styles.failure}>
            No preview
          </Text>
        )}
      </View>
    </View>
  );
}

interface PageCellProps {
  page: PlannedPage;
  pageNumber: number;
  isSelected: boolean;
  onToggle: (key: string) => void;
  /** If defined, a press of this duration starts a drag and does not toggle the page. */
  dragDelayMs?: number;
}

export const PageCell = memo(function PageCell({
  page,
  pageNumber,
  isSelected,
  onToggle,
  dragDelayMs,
}: PageCellProps): ReactElement {
  const colors = useColors();
  const { key, rotationDegrees } = page;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={`Page ${pageNumber}`}
      accessibilityHint={rotationDegrees === 0 ? undefined : `Rotated ${rotationDegrees} degrees`}
      onPress={() => onToggle(key)}
      delayLongPress={dragDelayMs}
      onLongPress={dragDelayMs === undefined ? undefined : () => undefined}
      style={[
        styles.cell,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accentEdge }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <PageThumbnail page={page} />
      <View style={styles.caption}>
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {pageNumber}
        </Text>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={20}
          color={isSelected ? 'onAccent' : 'outline'}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: CORNER_RADIUS,
    borderBottomWidth: EDGE_WIDTH,
  },
  frame: {
    pointerEvents: 'none',
    aspectRatio: FRAME_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  paper: { justifyContent: 'center', backgroundColor: pageColors.paper },
  failure: { textAlign: 'center', color: pageColors.textMuted },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
