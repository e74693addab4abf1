import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { useFreshness } from '../../../hooks/useFreshness';
import { usePlannedEvents } from '../../../hooks/usePlannedEvents';
import { useActiveEvents, useStaticDataQuery } from '../../../hooks/useRoadData';
import { usePossibleServerTimesMs } from '../../../hooks/useServerNowMs';
import type { MapSelection } from '../../../shared/types/navigation';
import { getMapItems, type MapItem } from '../utils/mapItems';

/** Returns the previous value for as long as `value` is deeply equal to it. */
function useStableValue<Value>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const stableValue = replaceEqualDeep(previous, value);
  if (stableValue !== previous) {
    setPrevious(stableValue);
  }
  return stableValue;
}

/**
 * Undefined without road data. A planned event is included only while it is selected.
 * A clock tick that changes nothing keeps the same array, so the markers are not laid out again.
 */
export function useMapItems(selection: MapSelection | undefined): MapItem[] | undefined {
  const { data: staticData } = useStaticDataQuery();
  const activeEvents = useActiveEvents();
  const plannedEvents = usePlannedEvents({ shouldFetch: false }).events;
  const { isEventOutdated } = useFreshness();
  const serverTimesMs = usePossibleServerTimesMs();

  const events = [
    ...activeEvents,
    ...plannedEvents.filter(({ id }) => selection?.kind === 'event' && selection.id === id),
  ];
  const outdatedIds = new Set(activeEvents.filter(isEventOutdated).map(({ id }) => id));
  return useStableValue(staticData && getMapItems(staticData, events, serverTimesMs, outdatedIds));
}
