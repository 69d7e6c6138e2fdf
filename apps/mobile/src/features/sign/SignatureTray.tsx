import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SignatureRow } from '../../library/schema';
import { useRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SignatureImage } from './SignatureImage';

const MIN_SINGLE_ROW_WIDTH = 600;

interface SignatureTrayProps {
  placementCount: number;
  onPick: (signature: SignatureRow) => void;
  onNewSignature: () => void;
  onApply: () => void;
}

function getHint(signatureCount: number, placementCount: number): string {
  if (placementCount > 1) return `${placementCount} signatures placed`;
  if (placementCount === 1) return 'Drag it into place, or tap to add another';
  return signatureCount > 0 ? 'Tap a signature to put it on this page' : 'No saved signatures';
}

/** The Sign screen's footer: the saved signatures, New signature and Apply. */
export function SignatureTray({
  placementCount,
  onPick,
  onNewSignature,
  onApply,
}: SignatureTrayProps): ReactElement {
  const signatures = useRows('signatures');
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={[styles.tray, isSingleRow && styles.singleRow]}>
      <View style={[styles.picker, isSingleRow && styles.fill]}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.inset}>
          {getHint(signatures.length, placementCount)}
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.inset, styles.cards]}
        >
          {signatures.map((signature, index) => (
            <Touchable
              key={signature.id}
              accessibilityLabel={`Place signature ${index + 1}`}
              onPress={() => onPick(signature)}
            >
              <SignatureImage signature={signature} />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      <View style={[styles.inset, isSingleRow && styles.trailingButtons]}>
        <ButtonRow>
          <Button label="New signature" variant="secondary" onPress={onNewSignature} />
          <Button label="Apply" disabled={placementCount === 0} onPress={onApply} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  singleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 0 },
  picker: { gap: spacing.xs },
  fill: { flex: 1 },
  inset: { paddingHorizontal: spacing.lg },
  cards: { gap: spacing.sm },
  trailingButtons: { width: 340 },
});
