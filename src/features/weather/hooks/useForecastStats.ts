import { useTranslation } from 'react-i18next';

import type { Forecast } from '../../../shared/api/types';
import type { Stat } from '../../../shared/components/StatRow';

export function useForecastStats({ rainPct, windKmh }: Forecast): Stat[] {
  const { t } = useTranslation();
  return [
    { icon: 'water', value: `${rainPct}%`, label: t('weather.rain') },
    { icon: 'weather-windy', value: `${windKmh} km/h`, label: t('weather.wind') },
  ];
}
