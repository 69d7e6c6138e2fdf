import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, spacing, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong">{label}</Text>
      <View role="radiogroup" accessibilityLabel={label} style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.label}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                options.length % 2 === 0 && styles.twoPerRow,
                isSelected
                  ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                  : { borderColor: colors.border },
              ]}
            >
              {isSelected && <Icon name="check" size={18} color="accent" />}
              <Text variant="bodyStrong" color={isSelected ? 'accent' : 'textMuted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  twoPerRow: { minWidth: '45%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '30%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS,
  },
});
