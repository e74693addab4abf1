import { useTranslation } from 'react-i18next';

import { findSegmentAt, type RoadPoint } from '../../../domain/roadOrder';
import type { RoadSegment, StaticData } from '../../../shared/api/types';
import { formatRoute } from '../../../shared/utils/formatRoute';

/** "Towards Westport · Alpha › Bravo", from the section at `point` to the end of `lastSegment`. */
export function useSectionLabel(
  { road, segments }: StaticData,
  point: RoadPoint,
  lastSegment?: RoadSegment,
): string {
  const { t } = useTranslation();
  const direction = t('common.towards', { destination: road.destinations[point.direction] });
  const segment = findSegmentAt(segments, point);
  if (!segment) {
    return direction;
  }
  return `${direction} · ${formatRoute(segment.fromJunction, (lastSegment ?? segment).toJunction)}`;
}
