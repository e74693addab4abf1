import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseKm } from '../domain/formInput';
import type { KmPost, KmPostFields } from '../domain/kmPostInput';
import { getLinesWithKm, type Line } from '../domain/kmPosts';
import { getRoadPoint } from '../domain/reportedPosition';
import { findSegmentAt, getRoutesThrough } from '../domain/road/offsets';
import { getDestination } from '../domain/roadLabels';
import type { Direction, Road } from '../shared/api/types';
import type { RadioFieldProps } from '../shared/components/RadioField';
import { useStaticDataQuery } from './useRoadData';
import { useRoadNetwork } from './useRoadNetwork';

/**
 * The `line` field of the enclosing form, with an option for each line that has the typed km.
 * Null unless there are several.
 */
export function useLineField(): RadioFieldProps<Line> | null {
  const { t } = useTranslation();
  const network = useRoadNetwork();
  const { field, fieldState } = useController<KmPostFields, 'line'>({ name: 'line' });
  const km = parseKm(useWatch<KmPostFields, 'km'>({ name: 'km' }));
  const lines = km === null ? [] : getLinesWithKm(network, km);
  if (km === null || lines.length < 2) {
    return null;
  }

  const options = lines.map(line => {
    const segment = findSegmentAt(network, getRoadPoint(network, { ...line, km }, null));
    return {
      value: line,
      title: line.branch ? t('position.branch', { branch: line.branch }) : t('position.mainLine'),
      subtitle:
        segment && t('position.between', { from: segment.fromJunction, to: segment.toJunction }),
    };
  });
  return {
    ref: field.ref,
    label: t('position.lineLabel'),
    options,
    isSelected: line => line.branch === field.value?.branch,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

interface DirectionChoices {
  directions: Direction[];
  destinations: Road['destinations'];
}

/** Names every destination that can be reached from `kmPost`, or from anywhere without one. */
export function useDirectionChoices(kmPost: KmPost | undefined): DirectionChoices | undefined {
  const road = useStaticDataQuery().data?.road;
  const network = useRoadNetwork();
  if (!road) {
    return undefined;
  }

  const joinDestinations = (direction: Direction): string => {
    const passingRoutes = kmPost ? getRoutesThrough(network, { ...kmPost, direction }) : [];
    const routes =
      passingRoutes.length > 0
        ? passingRoutes
        : network.routes.filter(route => route.direction === direction);
    const names = new Set(routes.map(route => getDestination(road, route)));
    return [...names].join(' / ') || road.destinations[direction];
  };
  return {
    directions: network.directions,
    destinations: { E: joinDestinations('E'), W: joinDestinations('W') },
  };
}
