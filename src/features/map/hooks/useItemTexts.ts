import { useTranslation } from 'react-i18next';

import { findSegmentAt, type RoadPoint } from '../../../domain/roadOrder';
import type { RoadSegment, StaticData } from '../../../shared/api/types';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { MapItem } from '../utils/mapItems';

interface ItemTexts {
  /** "Towards North · km 18.6" */
  formatLocation: (point: RoadPoint) => string;
  /** "Towards North · Entry › Exit", from the section at `point` to the end of `lastSegment`. */
  formatSections: (point: RoadPoint, lastSegment?: RoadSegment) => string;
  formatMarkerLabel: (item: MapItem) => string;
}

export function useItemTexts({ road, segments }: StaticData): ItemTexts {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();

  function formatDirection({ direction }: RoadPoint): string {
    return t('common.towards', { destination: road.destinations[direction] });
  }

  function formatLocation(point: RoadPoint): string {
    return `${formatDirection(point)} · ${t('common.km', { km: formatKm(point.km) })}`;
  }

  function formatSections(point: RoadPoint, lastSegment?: RoadSegment): string {
    const segment = findSegmentAt(segments, point);
    if (!segment) {
      return formatDirection(point);
    }
    const { toJunction } = lastSegment ?? segment;
    return `${formatDirection(point)} · ${segment.fromJunction} › ${toJunction}`;
  }

  function formatName({ kind, data }: MapItem): string {
    switch (kind) {
      case 'event':
        return t(`common.eventType.${data.type}`);
      case 'checkpoint':
        return t('map.marker.checkpoint', {
          kind: t(`common.checkpointKind.${data.kind}`),
          limit: data.limitKmh,
        });
      default:
        return t(`map.marker.${kind}`, { name: data.name });
    }
  }

  function formatMarkerLabel(item: MapItem): string {
    return `${formatName(item)} · ${formatLocation(item)}`;
  }

  return { formatLocation, formatSections, formatMarkerLabel };
}
