import type { QualityPreset } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReductionGoal } from '../../library/compression/reducedCopy';
import {
  parseTargetSize,
  type SizeUnit,
  type TargetSizeError,
} from '../../library/compression/targetSize';
import type { DocumentRow } from '../../library/schema';
import { useDocumentRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatFileSize } from '../../ui/format';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { PRESET_OPTIONS } from './presetOptions';
import { SizeLimitField } from './SizeLimitField';

export interface GoalFormValues {
  choice: QualityPreset | 'target';
  targetText: string;
  unit: SizeUnit;
}

interface GoalFormProps {
  title: string;
  document: DocumentRow;
  values: GoalFormValues;
  onChange: (values: GoalFormValues) => void;
  onSubmit: (goal: ReductionGoal) => void;
}

/** The limit comes before the presets, so that the keyboard never covers its field. */
export function GoalForm({
  title,
  document,
  values,
  onChange,
  onSubmit,
}: GoalFormProps): ReactElement {
  const hasAnnotations = useDocumentRows('annotations', document.id).length > 0;
  const [error, setError] = useState<TargetSizeError | null>(null);
  const { choice, targetText, unit } = values;
  const preset = PRESET_OPTIONS.find(({ value }) => value === choice);

  function changeValues(changes: Partial<GoalFormValues>): void {
    setError(null);
    onChange({ ...values, ...changes });
  }

  function submitGoal(): void {
    const goal = choice === 'target' ? parseTargetSize(targetText, unit) : { preset: choice };
    if ('error' in goal) setError(goal.error);
    else onSubmit(goal);
  }

  return (
    <StackScreen
      title={title}
      footer={
        <Footer>
          <Button label="Reduce" onPress={submitGoal} />
        </Footer>
      }
    >
      <ScrollContent>
        <View style={styles.row}>
          <DocumentThumbnail document={document} />
          <View style={styles.column}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {document.name}
            </Text>
            <Text color="textMuted">Now {formatFileSize(document.sizeBytes)}</Text>
          </View>
        </View>
        <SizeLimitField
          text={targetText}
          unit={unit}
          error={error}
          onChangeText={(text) =>
            changeValues({ targetText: text, choice: text === '' ? 'medium' : 'target' })
          }
          onChangeUnit={(value) => changeValues({ unit: value })}
          onSubmit={submitGoal}
        />
        <View style={styles.group}>
          <SegmentedControl
            label="Or choose a quality"
            options={PRESET_OPTIONS}
            value={choice}
            onChange={(value) => changeValues({ choice: value, targetText: '' })}
          />
          <Text variant="caption" color="textMuted">
            {preset?.description ?? "You'll get the best quality that fits your limit"}
          </Text>
        </View>
        <Text color="textMuted">
          Photos and scans are compressed into a new copy. Text, form fields and links stay as they
          are.
          {hasAnnotations && " Your annotations become part of the copy's pages."}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  group: { gap: spacing.xs },
});
