import { shallow } from 'zustand/vanilla/shallow';

import { getZones } from '../../domain/alerts/averageSpeed';
import { createCheckpointIndex } from '../../domain/alerts/checkpointAlerts';
import type { AlertInput } from '../../domain/alerts/evaluateAlerts';
import { createHazardIndex } from '../../domain/alerts/hazardIndex';
import { getRoadIndex, type RoadIndex } from '../../domain/roadGeometry';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import { getDatedEvents, getPushedEvents } from '../../store/pushedEvents';

/** The cached server data, indexed so that a fix costs the same on a road of any length. */
export interface RoadData extends Pick<AlertInput, 'checkpoints' | 'hazards' | 'zones'> {
  roadIndex: RoadIndex;
}

/** Without a cache every index is empty, so the driver is off the road. */
export function indexRoadData({ queryClient, queries }: AppStore): RoadData {
  const { segments = [], checkpoints = [] } =
    queryClient.getQueryData(queries.staticData.queryKey) ?? {};
  return {
    roadIndex: getRoadIndex(segments),
    checkpoints: createCheckpointIndex(checkpoints),
    hazards: createHazardIndex(getDatedEvents(queryClient), segments),
    zones: getZones(checkpoints, segments),
  };
}

function getSources({ queryClient, queries }: AppStore): unknown[] {
  const eventsState = queryClient.getQueryState(queries.events.queryKey);
  return [
    queryClient.getQueryData(queries.staticData.queryKey),
    eventsState?.data,
    eventsState?.dataUpdatedAt,
    getPushedEvents(queryClient),
  ];
}

/** Calls `listener` when the result of `indexRoadData` would change. */
export function subscribeToRoadData(store: AppStore, listener: () => void): Unsubscribe {
  let sources = getSources(store);
  return store.queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && !shallow(sources, getSources(store))) {
      sources = getSources(store);
      listener();
    }
  });
}
