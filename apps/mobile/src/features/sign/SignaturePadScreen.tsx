import type { Point } from '@paperdesk/contracts';
import { convertStrokesToSvgPath } from '@paperdesk/geometry';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { saveSignature } from '../../library/signatures/savedSignatures';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ColorPicker } from '../../ui/ColorPicker';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import { SignatureCanvas } from './SignatureCanvas';
import {
  findInkProblem,
  fitStrokes,
  INK_COLORS,
  type InkProblem,
  type Strokes,
} from './signatureInk';
import { renderSignaturePng } from './signatureShape';

const PROBLEM_MESSAGES: Record<InkProblem, string> = {
  empty: 'Draw your signature first.',
  too_few_strokes: 'A signature needs at least 2 strokes. Add a dot or an underline.',
  too_small: 'That is too small to use. Draw your signature wider.',
};

/** Draws and saves a signature. If a document is given, the signature is then placed on it. */
export function SignaturePadScreen({
  route,
  navigation,
}: ScreenProps<'SignaturePad'>): ReactElement {
  const { library, platform } = useServices();
  const runTask = useTask();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [color, setColor] = useState<string>(INK_COLORS[0].value);
  const [problem, setProblem] = useState<InkProblem | null>(null);
  const allowLeaving = useDiscardConfirmation(strokes.length > 0, {
    title: 'Discard this signature?',
    message: "It hasn't been saved.",
  });

  function addStroke(points: Point[]): void {
    setStrokes((previousStrokes) => [...previousStrokes, points]);
    setProblem(null);
  }

  function keepStrokes(strokeCount: number): void {
    setStrokes(strokes.slice(0, strokeCount));
    setProblem(null);
  }

  async function saveStrokes(task: Task): Promise<void> {
    const inkProblem = findInkProblem(strokes);
    if (inkProblem) {
      setProblem(inkProblem);
      platform.haptics.playFeedback('error');
      return;
    }
    task.showProgress('Saving…');
    const svgPath = convertStrokesToSvgPath(strokes);
    const pngBase64 = renderSignaturePng(svgPath, color);
    const newSignatureId = await saveSignature(library, { svgPath, color, pngBase64 });
    allowLeaving();
    // popTo replaces this screen if Sign is not in the stack.
    if (route.params) navigation.popTo('Sign', { ...route.params, newSignatureId });
    else navigation.goBack();
  }

  return (
    <StackScreen
      title="New signature"
      headerActions={
        <IconButton
          icon="undo"
          accessibilityLabel="Undo last stroke"
          disabled={strokes.length === 0}
          onPress={() => keepStrokes(strokes.length - 1)}
        />
      }
      footer={
        <View style={[styles.column, styles.footer]}>
          <ColorPicker label="Ink color" options={INK_COLORS} value={color} onChange={setColor} />
          <View style={styles.fill}>
            <ButtonRow isInBar>
              <Button
                label="Clear"
                variant="secondary"
                disabled={strokes.length === 0}
                onPress={() => keepStrokes(0)}
              />
              <Button label="Save" onPress={() => runTask(saveStrokes)} />
            </ButtonRow>
          </View>
        </View>
      }
    >
      <View style={[styles.column, styles.content]}>
        <SignatureCanvas
          strokes={strokes}
          color={color}
          onStrokeEnd={addStroke}
          onResize={(size) => setStrokes((previousStrokes) => fitStrokes(previousStrokes, size))}
        />
        <View style={styles.message}>
          {problem && <ErrorText message={PROBLEM_MESSAGES[problem]} />}
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1, justifyContent: 'center', paddingTop: spacing.md },
  // The space is reserved, so that the pad does not move under the finger when a message goes.
  message: { minHeight: 44, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
