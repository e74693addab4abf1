import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { detectRepeatedTap } from '../utils/doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a button that dims while pressed. It ignores the second tap of a
 * double tap, which would hit whatever the first one put under the finger.
 */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (!detectRepeatedTap(event)) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
