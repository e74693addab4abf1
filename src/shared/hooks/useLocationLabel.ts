import { useTranslation } from 'react-i18next';

import type { Direction, Road } from '../api/types';
import { useFormatter } from './useFormatter';

/** "Towards Westport · km 26.6" */
export function useLocationLabel(road: Road, point: { direction: Direction; km: number }): string {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const direction = t('common.towards', { destination: road.destinations[point.direction] });
  return `${direction} · ${t('common.km', { km: formatKm(point.km) })}`;
}
