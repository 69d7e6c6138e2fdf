import { clampValue } from '@paperdesk/geometry';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MAX_JPG_QUALITY, MIN_JPG_QUALITY } from '../../library/schema';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { useSetting } from './useSetting';

const LABEL = 'JPG quality';
const DESCRIPTION =
  'For camera shots, converted photos and JPG exports. Lower makes smaller files.';
const SCREEN_READER_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function JpgQualitySlider(): ReactElement {
  const colors = useColors();
  const [jpgQuality, saveJpgQuality] = useSetting('jpgQuality');
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function completeDrag(value: number): void {
    saveJpgQuality(Math.round(value));
    setDraggedValue(null);
  }

  function stepValue({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
    saveJpgQuality(clampValue(jpgQuality + step, MIN_JPG_QUALITY, MAX_JPG_QUALITY));
  }

  // The native slider does not call `onSlidingComplete` for every screen reader's adjustment.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={LABEL}
      accessibilityHint={DESCRIPTION}
      aria-valuetext={String(jpgQuality)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{LABEL}</Text>
        <Text variant="bodyStrong">{Math.round(draggedValue ?? jpgQuality)}</Text>
      </View>
      <View aria-hidden>
        <Slider
          minimumValue={MIN_JPG_QUALITY}
          maximumValue={MAX_JPG_QUALITY}
          step={1}
          value={jpgQuality}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onValueChange={setDraggedValue}
          onSlidingComplete={completeDrag}
          style={styles.slider}
        />
      </View>
      <Text variant="caption" color="textMuted">
        {DESCRIPTION}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET_SIZE },
});
