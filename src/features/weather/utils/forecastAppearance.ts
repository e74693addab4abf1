import type { Forecast } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { colors } from '../../../shared/constants/theme';

export const FORECAST_APPEARANCES: Record<Forecast['icon'], { icon: IconName; color: string }> = {
  sunny: { icon: 'weather-sunny', color: colors.warning },
  partly_cloudy: { icon: 'weather-partly-cloudy', color: colors.warning },
  cloudy: { icon: 'weather-cloudy', color: colors.textSecondary },
  fog: { icon: 'weather-fog', color: colors.textSecondary },
  showers: { icon: 'weather-partly-rainy', color: colors.info },
  rain: { icon: 'weather-pouring', color: colors.info },
  thunderstorm: { icon: 'weather-lightning-rainy', color: colors.closed },
  snow: { icon: 'weather-snowy-heavy', color: colors.text },
  unknown: { icon: 'cloud-question-outline', color: colors.textSecondary },
};
