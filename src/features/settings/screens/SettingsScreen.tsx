import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSettings } from '../../../hooks/useAppStore';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { LANGUAGES } from '../../../shared/types/language';
import { ALERT_DISTANCES_M } from '../../../store/settingsStore';
import { AutomaticStartNote } from '../components/AutomaticStartNote';
import { LimitationNotices } from '../components/LimitationNotices';
import { SettingChoice } from '../components/SettingChoice';
import { SettingSwitch } from '../components/SettingSwitch';
import { VolumeRow } from '../components/VolumeRow';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const backgroundAlerts = useSettings(settings => settings.backgroundAlerts);

  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <LimitationNotices />

        <SectionLabel>{t('settings.section.sound')}</SectionLabel>
        <RowGroup>
          <SettingSwitch name="soundOn" />
          <VolumeRow />
          <SettingSwitch name="spokenAlerts" />
        </RowGroup>

        <SectionLabel>{t('settings.section.alerts')}</SectionLabel>
        <RowGroup>
          <SettingChoice
            name="alertDistanceM"
            title={t('settings.alertDistance')}
            options={ALERT_DISTANCES_M.map(value => ({ value, label: formatDistance(value) }))}
          />
          <SettingSwitch name="mobileAlerts" />
          <SettingSwitch name="hazardAlerts" />
          <SettingSwitch name="backgroundAlerts" />
          {backgroundAlerts && <SettingSwitch name="automaticStart" />}
        </RowGroup>
        <AutomaticStartNote />

        <SectionLabel>{t('settings.section.general')}</SectionLabel>
        <RowGroup>
          <SettingSwitch name="dataSaver" />
          <SettingChoice
            name="language"
            title={t('settings.language.title')}
            options={LANGUAGE_CHOICES.map(value => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
