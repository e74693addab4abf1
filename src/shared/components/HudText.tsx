import type { ComponentProps, ReactElement } from 'react';

import { fonts } from '../constants/theme';
import { NUMBER_LINE_HEIGHT_RATIO, NumberText } from './NumberText';
import { Text, type TextProps } from './Text';

const LINE_HEIGHT_RATIO = 1.2;

interface HudTextProps extends TextProps {
  size: number;
  weight?: 'regular' | 'semiBold' | 'bold';
}

/** Text that is read while driving. It is already large, so it ignores the phone's font scale. */
export function HudText({
  size,
  weight = 'semiBold',
  style,
  ...props
}: HudTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        { fontFamily: fonts[weight], fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO },
        style,
      ]}
      {...props}
    />
  );
}

/** Exactly one line high, whatever the unit adds to the line box, so that fixed layouts hold. */
export function HudNumber({
  size,
  style,
  ...props
}: ComponentProps<typeof NumberText>): ReactElement {
  return (
    <NumberText
      allowFontScaling={false}
      size={size}
      style={[{ height: size * NUMBER_LINE_HEIGHT_RATIO }, style]}
      {...props}
    />
  );
}
