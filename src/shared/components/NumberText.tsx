import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, fonts } from '../constants/theme';
import { Text, type TextProps } from './Text';

export const NUMBER_LINE_HEIGHT_RATIO = 1.15;
const UNIT_SIZE_RATIO = 0.5;
const MIN_UNIT_SIZE = 14;

interface NumberTextProps extends Omit<TextProps, 'variant' | 'children'> {
  value: string;
  size: number;
  unit?: string;
  unitColor?: string;
}

/** A heavy numeral with tabular figures, and an optional smaller unit after it. */
export function NumberText({
  value,
  size,
  unit,
  unitColor = colors.textSecondary,
  style,
  ...props
}: NumberTextProps): ReactElement {
  const unitSize = Math.max(MIN_UNIT_SIZE, size * UNIT_SIZE_RATIO);
  return (
    <Text
      numberOfLines={1}
      style={[
        styles.number,
        { fontSize: size, lineHeight: size * NUMBER_LINE_HEIGHT_RATIO },
        style,
      ]}
      {...props}
    >
      {value}
      {unit !== undefined && (
        <NativeText style={{ color: unitColor, fontSize: unitSize }}> {unit}</NativeText>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: fonts.numeric, fontVariant: ['tabular-nums'], flexShrink: 0 },
});
