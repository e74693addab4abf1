import { useTranslation } from 'react-i18next';

import { findSegmentAt, getDirections } from '../../../domain/roadOrder';
import type { StatedPosition } from '../../../domain/statedPosition';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import type { Direction } from '../../../shared/api/types';
import { METRES_PER_KM } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** About one metre. */
const COORDINATE_FRACTION_DIGITS = 5;
/** With a worse accuracy, the km is called approximate. */
const MAX_EXACT_KM_ACCURACY_M = 100;

interface PositionText {
  title: string;
  lines: string[];
}

/** Formats a position so that it can be read out over the phone. */
export function usePositionText(
  { lat, lng, km, accuracyM }: StatedPosition,
  direction: Direction | null,
): PositionText {
  const { t } = useTranslation();
  const { formatDistance, formatKm } = useFormatter();
  const { data: staticData } = useStaticDataQuery();

  const coordinates = t('rescue.position.coordinates', {
    latitude: lat.toFixed(COORDINATE_FRACTION_DIGITS),
    longitude: lng.toFixed(COORDINATE_FRACTION_DIGITS),
    accuracy: accuracyM < METRES_PER_KM ? `${Math.ceil(accuracyM)} m` : formatDistance(accuracyM),
  });
  if (km === null || !staticData) {
    return { title: t('rescue.position.gpsOnly'), lines: [coordinates] };
  }

  const { road, segments } = staticData;
  const titleKey = accuracyM > MAX_EXACT_KM_ACCURACY_M ? 'nearKm' : 'atKm';
  const title = t(`rescue.position.${titleKey}`, { road: road.name, km: formatKm(km) });
  const segment = findSegmentAt(segments, {
    km,
    direction: direction ?? getDirections(segments)[0],
  });
  if (!segment) {
    return { title, lines: [coordinates] };
  }

  const junctions = { from: segment.fromJunction, to: segment.toJunction };
  const section = direction
    ? t('rescue.position.towardsBetween', {
        ...junctions,
        destination: road.destinations[direction],
      })
    : t('rescue.position.between', junctions);
  return { title, lines: [section, coordinates] };
}
