import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Forecast } from '../../../shared/api/types';
import { NumberText } from '../../../shared/components/NumberText';

interface TemperatureRangeProps {
  forecast: Forecast;
  size: number;
  allowFontScaling?: boolean;
}

/** "12° / 4°", with the maximum in the larger type. */
export function TemperatureRange({ forecast, ...props }: TemperatureRangeProps): ReactElement {
  const { t } = useTranslation();
  const max = `${Math.round(forecast.maxC)}°`;
  const min = `${Math.round(forecast.minC)}°`;
  return (
    <NumberText
      role="img"
      aria-label={t('weather.temperatures', { min, max })}
      value={max}
      unit={`/ ${min}`}
      {...props}
    />
  );
}
