import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRows } from '../../services/libraryHooks';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import type { IconName } from '../../ui/Icon';
import { spacing } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { BarHint, type Hint } from '../viewer/BarHint';
import { describeMarks } from './describeMarks';
import { isSymbol, MARK_NOUNS } from './marks';
import { SignatureImage } from './SignatureImage';
import type { MarkActions, StampKind } from './useMarkActions';
import type { Placements } from './usePlacements';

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

function getHint(
  { placements, selected, isPositioning }: Placements,
  { targetField }: MarkActions,
): Hint {
  if (targetField)
    return { text: 'Choose the signature for this field', shortText: 'Choose a signature' };
  if (selected === undefined) {
    return {
      text: 'Tap a signature or stamp to put it on this page',
      shortText: 'Tap one to place it',
    };
  }
  const noun = MARK_NOUNS[selected.mark.kind];
  if (isPositioning)
    return { text: `Tap where the ${noun} goes, or drag it`, shortText: 'Tap where it goes' };
  if (isSymbol(selected.mark)) {
    return { text: `Tap the page to add another ${noun}`, shortText: 'Tap to add another' };
  }
  return { text: `${describeMarks(placements)} placed`, shortText: `${placements.length} placed` };
}

/** The Sign screen's footer: the saved signatures, the stamps, New signature and Apply. */
export function SignatureTray({
  editor,
  actions,
  onNewSignature,
  onApply,
}: SignatureTrayProps): ReactElement {
  const signatures = useRows('signatures');
  const isLargeText = useIsLargeText();
  return (
    <BarSections>
      <View>
        <BarHint {...getHint(editor, actions)} />
        <Toolbar>
          {signatures.map((signature, index) => (
            <Touchable
              key={signature.id}
              accessibilityLabel={`Place signature ${index + 1}`}
              onPress={() => actions.addSignature(signature)}
              style={styles.signature}
            >
              <SignatureImage signature={signature} />
            </Touchable>
          ))}
          {actions.targetField === undefined &&
            STAMPS.map(({ kind, label, icon }) => (
              <ToolbarButton
                key={kind}
                label={label}
                accessibilityLabel={`Add ${MARK_NOUNS[kind]}`}
                icon={icon}
                onPress={() => actions.addStamp(kind)}
              />
            ))}
        </Toolbar>
      </View>
      <Footer>
        <Button
          label={isLargeText ? 'New' : 'New signature'}
          variant="secondary"
          onPress={onNewSignature}
        />
        <Button label="Apply" disabled={editor.placements.length === 0} onPress={onApply} />
      </Footer>
    </BarSections>
  );
}

const styles = StyleSheet.create({
  signature: { flexGrow: 4, maxWidth: 128, justifyContent: 'center', marginLeft: spacing.xs },
});
