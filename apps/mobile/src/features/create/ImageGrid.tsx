import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SortableGridProps, type SortableGridRenderItem } from 'react-native-sortables';

import { moveImage } from '../../library/images/draftEdits';
import type { DraftImage, ImageDraft } from '../../library/images/imageDraft';
import { getColumnCount, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { DragGrid } from './DragGrid';
import { ImageCard } from './ImageCard';
import { useEditDraft } from './useImageDraft';

/** Below this window width, a third of the grid is narrower than a card's two buttons. */
const MIN_THREE_COLUMN_WIDTH = 344;

interface ImageGridProps extends Pick<SortableGridProps<DraftImage>, 'scrollableRef'> {
  draft: ImageDraft;
}

function getImageKey({ path }: DraftImage): string {
  return path;
}

export function ImageGrid({ draft, scrollableRef }: ImageGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const editDraft = useEditDraft();
  const { images, pageSize, marginPoints } = draft;
  const pageCount = images.length;
  const renderItem = useCallback<SortableGridRenderItem<DraftImage>>(
    ({ item, index }) => (
      <ImageCard
        path={item.path}
        previewPath={item.previewPath}
        width={item.width}
        height={item.height}
        rotationDegrees={item.rotationDegrees}
        pageIndex={index}
        pageCount={pageCount}
        pageSize={pageSize}
        marginPoints={marginPoints}
      />
    ),
    [pageCount, pageSize, marginPoints],
  );
  return (
    <DragGrid
      data={images}
      keyExtractor={getImageKey}
      renderItem={renderItem}
      columnCount={getColumnCount(width, isLargeText || width < MIN_THREE_COLUMN_WIDTH ? 2 : 3)}
      gap={spacing.md}
      scrollableRef={scrollableRef}
      onMove={(path, targetIndex) => editDraft(moveImage(path, targetIndex))}
    />
  );
}
