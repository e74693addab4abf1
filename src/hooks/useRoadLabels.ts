import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarriagewayKey, RoadPoint, RoadRange } from '../domain/road/roadPoint';
import { formatDirection } from '../domain/roadLabels';
import { useFormatter } from '../shared/hooks/useFormatter';
import { useStaticDataQuery } from './useRoadData';

interface RoadLabels {
  /** "Towards Pisa" or "From Pisa". Empty until the road has loaded. */
  formatDirection: (key: CarriagewayKey) => string;
  /** "Towards Pisa · km 66.2" */
  formatLocation: (point: RoadPoint) => string;
  /** "Towards Pisa · km 66.2–67.0" */
  formatRange: (range: RoadRange) => string;
}

export function useRoadLabels(): RoadLabels {
  const { t } = useTranslation();
  const { formatKm, formatKmRange } = useFormatter();
  const { data: staticData } = useStaticDataQuery();

  return useMemo(() => {
    function formatKey(key: CarriagewayKey): string {
      return staticData ? formatDirection(staticData, key, t) : '';
    }

    function formatWithKm(key: CarriagewayKey, km: string): string {
      return [formatKey(key), t('common.km', { km })].filter(Boolean).join(' · ');
    }

    return {
      formatDirection: formatKey,
      formatLocation: point => formatWithKm(point, formatKm(point.km)),
      formatRange: range => formatWithKm(range, formatKmRange(range.startKm, range.endKm)),
    };
  }, [staticData, t, formatKm, formatKmRange]);
}
