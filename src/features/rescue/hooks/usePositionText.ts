import { useTranslation } from 'react-i18next';

import {
  getRoadPoint,
  isExactPosition,
  type ReportedPosition,
} from '../../../domain/reportedPosition';
import { findSegmentAt } from '../../../domain/road/offsets';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import type { Direction } from '../../../shared/api/types';
import { METRES_PER_KM } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** About one metre. */
const COORDINATE_FRACTION_DIGITS = 5;

interface PositionText {
  title: string;
  lines: string[];
}

/** Formats a position so that it can be read out over the phone. */
export function usePositionText(
  position: ReportedPosition,
  direction: Direction | null,
): PositionText {
  const { t } = useTranslation();
  const { formatDistance, formatKm } = useFormatter();
  const { formatDirection } = useRoadLabels();
  const road = useStaticDataQuery().data?.road;
  const network = useRoadNetwork();
  const { lat, lng, branch, km, accuracyM } = position;

  const coordinates = t('rescue.position.coordinates', {
    latitude: lat.toFixed(COORDINATE_FRACTION_DIGITS),
    longitude: lng.toFixed(COORDINATE_FRACTION_DIGITS),
    accuracy: accuracyM < METRES_PER_KM ? `${Math.ceil(accuracyM)} m` : formatDistance(accuracyM),
  });
  if (km === null || !road) {
    return { title: t('rescue.position.gpsOnly'), lines: [coordinates] };
  }

  const titleKey = isExactPosition(position) ? 'atKm' : 'nearKm';
  const title = t(`rescue.position.${titleKey}`, { road: road.name, km: formatKm(km) });
  const lines = branch ? [t('position.branch', { branch })] : [];
  const segment = findSegmentAt(network, getRoadPoint(network, { branch, km }, direction));
  if (segment) {
    const junctions = { from: segment.fromJunction, to: segment.toJunction };
    lines.push(
      direction
        ? t('position.directionBetween', { ...junctions, direction: formatDirection(segment) })
        : t('position.between', junctions),
    );
  }
  return { title, lines: [...lines, coordinates] };
}
