import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, MIN_TOUCH_TARGET_DP, radii, spacing } from '../constants/theme';
import { MAX_NARROW_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  backgroundColor?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  backgroundColor = colors.surface,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { backgroundColor }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="noteStrong"
                maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
                color={isSelected ? colors.accent : colors.textSecondary}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.card },
  target: { flex: 1, minHeight: MIN_TOUCH_TARGET_DP, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: getTint(colors.accent) },
  label: { textAlign: 'center' },
});
