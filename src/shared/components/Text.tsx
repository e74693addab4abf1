import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '../constants/theme';

export const MAX_FONT_SCALE = 1.6;
/** For text in one of several columns, which a small phone cannot widen. */
export const MAX_NARROW_FONT_SCALE = 1.1;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function Text({
  variant = 'body',
  color = colors.text,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, style]}
      {...props}
    />
  );
}
