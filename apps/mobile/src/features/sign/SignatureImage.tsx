import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SignatureRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { CORNER_RADIUS, EDGE_WIDTH, pageColors, spacing } from '../../ui/theme';

/** A saved signature on a card of paper, which takes its parent's width. */
export function SignatureImage({ signature }: { signature: SignatureRow }): ReactElement {
  const { fileSystem } = useServices().platform;
  return (
    <View style={styles.card}>
      <Image
        source={{ uri: fileSystem.getUri(signature.pngPath) }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderBottomWidth: EDGE_WIDTH,
    borderColor: pageColors.outline,
    backgroundColor: pageColors.paper,
  },
  image: { minWidth: 64, height: 44 },
});
