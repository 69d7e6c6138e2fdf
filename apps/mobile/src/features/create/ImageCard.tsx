import type { ImageLayoutOptions } from '@paperdesk/geometry';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { moveImage, removeImage, rotateImage } from '../../library/images/draftEdits';
import type { DraftImage } from '../../library/images/imageDraft';
import { useStackNavigation } from '../../navigation/routes';
import { FileTab } from '../../ui/FileTab';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, EDGE_WIDTH, MAX_BAR_FONT_SCALE, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { DRAG_DELAY_MS } from './DragGrid';
import { getMoveMenuItems } from './moveMenu';
import { PagePreview } from './PagePreview';
import { useEditDraft } from './useImageDraft';

/** All values are primitive, so an edit renders only the cards that it changes. */
interface ImageCardProps extends Omit<DraftImage, 'scan'>, ImageLayoutOptions {
  pageIndex: number;
  pageCount: number;
}

export const ImageCard = memo(function ImageCard({
  pageIndex,
  pageCount,
  pageSize,
  marginPoints,
  ...image
}: ImageCardProps): ReactElement {
  const colors = useColors();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();
  const editDraft = useEditDraft();
  const tabHeight = useIsLargeText() ? spacing.xxl : spacing.xl;
  const pageNumber = pageIndex + 1;
  const isMovable = pageCount > 1;
  const { path, rotationDegrees } = image;

  function showMoveMenu(): void {
    const items = getMoveMenuItems(pageIndex, pageCount, (targetIndex) => {
      editDraft(moveImage(path, targetIndex));
      AccessibilityInfo.announceForAccessibility(`Moved to page ${targetIndex + 1}`);
    });
    dialogs.showMenu(`Move page ${pageNumber}`, items);
  }

  async function deletePage(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete page ${pageNumber}?`,
      message: "A photo taken in Paperdesk will be lost. Your photo library isn't changed.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) editDraft(removeImage(path));
  }

  return (
    <View>
      <Touchable
        role={isMovable ? 'button' : 'img'}
        accessibilityLabel={isMovable ? `Move page ${pageNumber}` : `Page ${pageNumber}`}
        aria-valuetext={rotationDegrees === 0 ? undefined : `Rotated ${rotationDegrees} degrees`}
        onPress={isMovable ? showMoveMenu : undefined}
        // A long press starts a drag. Handling it keeps the drop from counting as a press.
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => undefined}
      >
        <FileTab color={colors.chrome} height={tabHeight}>
          <View style={styles.tabContent}>
            <Text variant="toolbar" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {pageNumber}
            </Text>
            {isMovable && <Icon name="swap-horizontal" size={16} color="textMuted" />}
          </View>
        </FileTab>
        <View style={[styles.preview, { backgroundColor: colors.chrome }]}>
          <PagePreview image={image} pageSize={pageSize} marginPoints={marginPoints} />
        </View>
      </Touchable>
      <Touchable
        accessibilityLabel={`Scan page ${pageNumber}`}
        accessibilityHint="Crops and straightens the page, and removes shadows"
        onPress={() => navigation.navigate('Scan', { imageId: path })}
        style={[styles.scanButton, { backgroundColor: colors.chrome, borderColor: colors.border }]}
      >
        <Icon name="crop" size={20} />
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Scan
        </Text>
      </Touchable>
      <View
        style={[styles.actions, { backgroundColor: colors.chrome, borderColor: colors.border }]}
      >
        <IconButton
          icon="rotate-right"
          accessibilityLabel={`Rotate page ${pageNumber}`}
          onPress={() => editDraft(rotateImage(path))}
          style={styles.action}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          accessibilityLabel={`Delete page ${pageNumber}`}
          onPress={() => void deletePage()}
          style={styles.action}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tabContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  preview: { padding: spacing.sm, paddingBottom: 0, borderTopRightRadius: CORNER_RADIUS },
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
  },
  actions: {
    flexDirection: 'row',
    borderBottomWidth: EDGE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  action: { flex: 1 },
});
