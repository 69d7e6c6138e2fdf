import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { pageColors, spacing, useColors } from '../../ui/theme';

/** The first page, or a lock for a protected document. Decorative: its row carries the label. */
export function DocumentThumbnail({ document }: { document: DocumentRow }): ReactElement {
  const { fileSystem } = useServices().platform;
  const colors = useColors();
  const { thumbnailPath, isProtected } = document;
  const backgroundColor = thumbnailPath === null ? colors.card : pageColors.paper;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor, borderColor: colors.border }]}>
      {thumbnailPath === null ? (
        <Icon name={isProtected ? 'lock-outline' : 'file-outline'} size={28} color="textMuted" />
      ) : (
        <Image
          source={{ uri: fileSystem.getUri(thumbnailPath) }}
          recyclingKey={document.id}
          // A disk cache would keep the page after its document is deleted or protected.
          cachePolicy="memory"
          contentFit="contain"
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
