import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from '../../../../shared/components/Icon';
import { colors, getGlow, radii, spacing } from '../../../../shared/constants/theme';

const PIN_BOX_SIZE = 64;
const ARROW_SIZE = 64;

interface CanvasPoint {
  x: number;
  y: number;
}

interface PinProps extends CanvasPoint {
  /** Draws the head below `y` instead of above it. */
  isBelow?: boolean;
}

/** A head on a stem, whose tip is at `x`, `y`. */
export function Pin({
  x,
  y,
  isBelow = false,
  children,
}: PinProps & { children: ReactNode }): ReactElement {
  const position = { left: x - PIN_BOX_SIZE / 2, top: isBelow ? y : y - PIN_BOX_SIZE };
  return (
    <View style={[styles.pin, !isBelow && styles.pinAbove, position]}>
      <View style={styles.stem} />
      {children}
    </View>
  );
}

/** With a `color`, the larger pin of an event. */
export function IconPin({
  icon,
  color,
  ...pinProps
}: PinProps & { icon: IconName; color?: string }): ReactElement {
  const eventStyle = color !== undefined && {
    padding: spacing.sm,
    backgroundColor: color,
    ...getGlow(color),
  };
  return (
    <Pin {...pinProps}>
      <View style={[styles.head, eventStyle]}>
        <Icon name={icon} size={color ? 24 : 18} color={color ? colors.onAccent : colors.text} />
      </View>
    </Pin>
  );
}

export function DriverArrow({
  x,
  y,
  headingDeg,
}: CanvasPoint & { headingDeg: number }): ReactElement {
  const position = { left: x - ARROW_SIZE / 2, top: y - ARROW_SIZE / 2 };
  return (
    <Svg
      width={ARROW_SIZE}
      height={ARROW_SIZE}
      viewBox="-32 -32 64 64"
      style={[styles.arrow, position]}
    >
      <Circle r={31} fill={colors.accent} fillOpacity={0.1} />
      <Circle r={22} fill={colors.accent} fillOpacity={0.16} />
      <Circle r={15} fill={colors.accent} stroke={colors.white} strokeWidth={2} />
      <Path d="M0-9 7 7 0 3.5-7 7Z" fill={colors.onAccent} transform={`rotate(${headingDeg})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', width: PIN_BOX_SIZE, height: PIN_BOX_SIZE, alignItems: 'center' },
  pinAbove: { flexDirection: 'column-reverse' },
  stem: { width: 2, height: 8, backgroundColor: colors.white },
  head: {
    padding: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.surfaceRaised,
  },
  arrow: { position: 'absolute' },
});
