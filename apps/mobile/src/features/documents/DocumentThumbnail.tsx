import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { pageColors, spacing, useColors } from '../../ui/theme';
import { useMissingThumbnail } from './useMissingThumbnail';

const FADE_DURATION_MS = 150;

/**
 * The first page, blank until it is rendered, or a lock for a protected document. Decorative: its
 * row carries the label.
 */
export function DocumentThumbnail({ document }: { document: DocumentRow }): ReactElement {
  const { fileSystem } = useServices().platform;
  const colors = useColors();
  useMissingThumbnail(document);
  const { thumbnailPath, isProtected } = document;
  const backgroundColor = isProtected ? colors.card : pageColors.paper;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor, borderColor: colors.border }]}>
      {isProtected && <Icon name="lock-outline" size={28} color="textMuted" />}
      {thumbnailPath !== null && (
        <Image
          source={{ uri: fileSystem.getUri(thumbnailPath) }}
          recyclingKey={document.id}
          // A disk cache would keep the page after its document is deleted or protected.
          cachePolicy="memory"
          contentFit="contain"
          transition={FADE_DURATION_MS}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 52,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: spacing.xs,
    overflow: 'hidden',
  },
});
