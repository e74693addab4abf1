import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import packageJson from '../../../../package.json';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { AppLogo } from '../components/AppLogo';

const PRIVACY_TOPICS = [
  { key: 'location', icon: 'crosshairs-gps' },
  { key: 'onRoad', icon: 'steering' },
  { key: 'deviceId', icon: 'cellphone-key' },
  { key: 'reports', icon: 'message-alert-outline' },
  { key: 'rescue', icon: 'lifebuoy' },
  { key: 'map', icon: 'map-outline' },
] as const satisfies { key: string; icon: IconName }[];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const road = useStaticDataQuery().data?.road;

  return (
    <Screen title={t('about.title')}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <View style={styles.brand}>
          <AppLogo />
          <Text variant="display">{t('about.appName')}</Text>
          <Text color={colors.textSecondary}>
            {t('about.version', { version: packageJson.version })}
          </Text>
        </View>

        <SectionLabel>{t('about.privacyTitle')}</SectionLabel>
        <RowGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}.title`)}
              subtitle={t(`about.privacy.${key}.text`)}
            />
          ))}
        </RowGroup>

        <SectionLabel>{t('about.credits')}</SectionLabel>
        <RowGroup>
          {road && <ListRow icon="road-variant" title={road.name} subtitle={road.attribution} />}
          <ListRow
            icon="file-document-outline"
            title={t('about.licences.title')}
            subtitle={t('about.licences.subtitle')}
            onPress={() => navigation.navigate('Licences')}
          />
        </RowGroup>

        <Text variant="caption" color={colors.textMuted} style={styles.safety}>
          {t('about.safety')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: spacing.lg },
  safety: { textAlign: 'center' },
});
