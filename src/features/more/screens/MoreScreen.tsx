import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAlertLimitations } from '../../../hooks/usePermissions';
import { useOpenReportCount } from '../../../hooks/useReports';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { colors } from '../../../shared/constants/theme';
import { SERVICE_AREA_ICON } from '../../../shared/constants/trafficAppearance';
import { RescueCard } from '../components/RescueCard';
import { useServiceAreasSubtitle, useTravelTimesSubtitle } from '../hooks/useMenuSubtitles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const provinces = useStaticDataQuery().data?.road.provinces;
  const travelTimesSubtitle = useTravelTimesSubtitle();
  const serviceAreasSubtitle = useServiceAreasSubtitle();
  const openReportCount = useOpenReportCount();
  const areAlertsLimited = useAlertLimitations().length > 0;

  return (
    <Screen title={t('more.title')}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <RescueCard onPress={() => navigation.navigate('Rescue')} />

        <SectionLabel>{t('more.section.road')}</SectionLabel>
        <RowGroup>
          <ListRow
            icon="timer-outline"
            title={t('travelTimes.title')}
            subtitle={travelTimesSubtitle}
            onPress={() => navigation.navigate('TravelTimes')}
          />
          <ListRow
            icon={SERVICE_AREA_ICON}
            title={t('serviceAreas.title')}
            subtitle={serviceAreasSubtitle}
            onPress={() => navigation.navigate('ServiceAreas')}
          />
          <ListRow
            icon="weather-partly-rainy"
            title={t('weather.title')}
            subtitle={provinces?.join(', ')}
            onPress={() => navigation.navigate('Weather')}
          />
        </RowGroup>

        <SectionLabel>{t('more.section.operator')}</SectionLabel>
        <RowGroup>
          <ListRow
            icon="message-alert-outline"
            title={t('reports.form.title')}
            subtitle={t('more.reportSubtitle')}
            onPress={() => navigation.navigate('Report')}
          />
          <ListRow
            icon="format-list-checks"
            title={t('reports.list.title')}
            accessory={
              openReportCount > 0 && (
                <Pill
                  label={t('more.openReports', { count: openReportCount })}
                  color={colors.accent}
                />
              )
            }
            onPress={() => navigation.navigate('MyReports')}
          />
        </RowGroup>

        <SectionLabel>{t('more.section.app')}</SectionLabel>
        <RowGroup>
          <ListRow
            icon="cog-outline"
            iconColor={areAlertsLimited ? colors.warning : colors.accent}
            title={t('settings.title')}
            subtitle={areAlertsLimited ? t('more.alertsLimited') : undefined}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
