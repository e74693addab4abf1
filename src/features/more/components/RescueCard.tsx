import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';

export function RescueCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name="lifebuoy" size={40} color={colors.white} />
      <View style={styles.texts}>
        <Text variant="subtitle" color={colors.white}>
          {t('rescue.title')}
        </Text>
        <Text variant="caption" color={colors.white}>
          {t('more.rescueSubtitle')}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.white} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.danger,
  },
  texts: { flex: 1 },
});
