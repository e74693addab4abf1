import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { commuteStyles } from './commuteStyles';

interface CommutePromptProps {
  isJunctionRemoved: boolean;
  onDismiss?: () => void;
}

export function CommutePrompt({ isJunctionRemoved, onDismiss }: CommutePromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[commuteStyles.frame, styles.row]}>
      <Touchable onPress={() => navigation.navigate('CommutePicker')} style={styles.button}>
        <IconCircle
          name="map-marker-path"
          size={36}
          color={isJunctionRemoved ? colors.warning : colors.accent}
        />
        <View style={commuteStyles.texts}>
          <Text variant="rowTitle">
            {t(isJunctionRemoved ? 'commute.removedTitle' : 'commute.promptTitle')}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t(isJunctionRemoved ? 'commute.removedMessage' : 'commute.promptMessage')}
          </Text>
        </View>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.notNow')}
          color={colors.textMuted}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
});
