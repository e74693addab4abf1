import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii } from '../constants/theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.54;

interface IconCircleProps {
  name: IconName;
  color?: string;
  size?: number;
}

export function IconCircle({
  name,
  color = colors.accent,
  size = 44,
}: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={name} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
