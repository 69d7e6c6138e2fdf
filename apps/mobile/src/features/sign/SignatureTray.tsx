import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import type { IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { ToolbarButton } from '../../ui/Toolbar';
import { Touchable } from '../../ui/Touchable';
import { describeMarks } from './ApplySheet';
import { isSymbol, MARK_NOUNS } from './marks';
import { SignatureImage } from './SignatureImage';
import type { MarkActions, StampKind } from './useMarkActions';
import type { Placements } from './usePlacements';

const MIN_SINGLE_ROW_WIDTH = 660;

const STAMPS: { kind: StampKind; label: string; icon: IconName }[] = [
  { kind: 'date', label: 'Date', icon: 'calendar-outline' },
  { kind: 'text', label: 'Text', icon: 'format-text' },
  { kind: 'check', label: 'Check', icon: 'check' },
  { kind: 'cross', label: 'Cross', icon: 'close' },
];

interface SignatureTrayProps {
  editor: Placements;
  actions: MarkActions;
  onNewSignature: () => void;
  onApply: () => void;
}

function getHint({ placements, selected, isPositioning }: Placements): string {
  if (selected === undefined) return 'Tap a signature or stamp to put it on this page';
  if (isPositioning) return `Tap where the ${MARK_NOUNS[selected.mark.kind]} goes, or drag it`;
  if (isSymbol(selected.mark))
    return `Tap the page to add another ${MARK_NOUNS[selected.mark.kind]}`;
  return `${describeMarks(placements)} placed`;
}

/** The Sign screen's footer: the saved signatures, the stamps, New signature and Apply. */
export function SignatureTray({
  editor,
  actions,
  onNewSignature,
  onApply,
}: SignatureTrayProps): ReactElement {
  const signatures = useRows('signatures');
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={[styles.tray, isSingleRow && styles.singleRow]}>
      <View style={[styles.picker, isSingleRow && styles.fill]}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.inset}>
          {actions.targetField ? 'Choose the signature for this field' : getHint(editor)}
        </Text>
        <View style={styles.marks}>
          <ScrollView
            horizontal
            persistentScrollbar
            contentContainerStyle={[styles.inset, styles.cards]}
          >
            {signatures.map((signature, index) => (
              <Touchable
                key={signature.id}
                accessibilityLabel={`Place signature ${index + 1}`}
                onPress={() => actions.addSignature(signature)}
              >
                <SignatureImage signature={signature} />
              </Touchable>
            ))}
            {signatures.length === 0 && (
              <Text variant="caption" color="textMuted">
                No saved signatures
              </Text>
            )}
          </ScrollView>
          {actions.targetField === undefined && (
            <View style={styles.stamps}>
              {STAMPS.map(({ kind, label, icon }) => (
                <ToolbarButton
                  key={kind}
                  label={label}
                  accessibilityLabel={`Add ${MARK_NOUNS[kind]}`}
                  icon={icon}
                  onPress={() => actions.addStamp(kind)}
                />
              ))}
            </View>
          )}
        </View>
      </View>
      <View style={[styles.inset, isSingleRow && styles.trailingButtons]}>
        <ButtonRow isInBar>
          <Button label="New signature" variant="secondary" onPress={onNewSignature} />
          <Button label="Apply" disabled={editor.placements.length === 0} onPress={onApply} />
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
  marks: { flexDirection: 'row' },
  cards: { alignItems: 'center', gap: spacing.sm },
  stamps: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  trailingButtons: { width: 340 },
});
