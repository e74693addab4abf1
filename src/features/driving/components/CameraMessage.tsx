import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HudText } from '../../../shared/components/HudText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, hudSizes, spacing } from '../../../shared/constants/theme';

interface CameraMessageProps {
  icon: IconName;
  message: string;
}

export function CameraMessage({ icon, message }: CameraMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={44} color={colors.textMuted} />
      <HudText size={hudSizes.body} color={colors.textMuted}>
        {message}
      </HudText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
