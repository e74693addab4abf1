import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Without `message`, an image is on its way. */
export function ImagePlaceholder({ message }: { message: string | undefined }): ReactElement {
  if (message === undefined) {
    return <Icon name="image-outline" size={28} color={colors.border} />;
  }
  return (
    <>
      <Icon name="image-off-outline" size={28} color={colors.textMuted} />
      <Text variant="caption" color={colors.textSecondary} style={styles.message}>
        {message}
      </Text>
    </>
  );
}

export function ImageFailure({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const icon = <Icon name="image-off-outline" size={28} color={colors.textMuted} />;

  if (!onRetry) {
    return (
      <View accessible role="img" aria-label={t('common.imageUnavailable')}>
        {icon}
      </View>
    );
  }
  return (
    <>
      {icon}
      <Text color={colors.textSecondary}>{t('common.imageUnavailable')}</Text>
      <Touchable onPress={onRetry} style={styles.retry}>
        <Text variant="button" color={colors.accent}>
          {t('common.retry')}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.sm, textAlign: 'center' },
  retry: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
