import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function ToastCard({ text1, props }: ToastConfigParams<{ icon: IconName }>): ReactElement | null {
  if (text1 === undefined || text1 === '') {
    return null;
  }
  return (
    <View style={styles.card}>
      <Icon name={props.icon} color={colors.accent} />
      <Text variant="rowTitle" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { info: ToastCard };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

export function showToast(message: string, icon: IconName = 'information-outline'): void {
  Toast.show({ text1: message, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1 },
});
