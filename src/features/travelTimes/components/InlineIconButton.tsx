import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP } from '../../../shared/constants/theme';

interface InlineIconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function InlineIconButton({
  icon,
  label,
  color = colors.accent,
  onPress,
}: InlineIconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
