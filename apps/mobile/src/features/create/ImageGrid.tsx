import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { moveImage } from '../../library/images/draftEdits';
import type { DraftImage, ImageDraft } from '../../library/images/imageDraft';
import { useServices } from '../../services/services';
import { getColumnCount, spacing } from '../../ui/theme';
import { DRAG_DELAY_MS, ImageCard } from './ImageCard';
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
  const { haptics } = useServices().platform;
  const { width } = useWindowDimensions();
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
    <Sortable.Grid
      data={images}
      keyExtractor={getImageKey}
      renderItem={renderItem}
      columns={getColumnCount(width, width < MIN_THREE_COLUMN_WIDTH ? 2 : 3)}
      columnGap={spacing.md}
      rowGap={spacing.md}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemShadowOpacity={0}
      scrollableRef={scrollableRef}
      onDragStart={() => haptics.playFeedback('dragStart')}
      onDragEnd={({ key, toIndex }) => {
        haptics.playFeedback('drop');
        editDraft(moveImage(key, toIndex));
      }}
    />
  );
}
