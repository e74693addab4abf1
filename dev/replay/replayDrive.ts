import FakeTimers from '@sinonjs/fake-timers';

import type { FiredAlert } from '../../src/domain/alerts/types';
import type { RoadPosition } from '../../src/domain/road/position';
import { startAlertEngine } from '../../src/runtime/driving/alertEngine';
import type { Direction } from '../../src/shared/api/types';
import type { Fix } from '../../src/shared/types/geo';
import { createAppStore } from '../../src/store/appStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { createStaticData } from '../testing/factories';
import type { ReplayRoad } from './inputFiles';

const ALERT_EVENT_TYPES = { checkpoint: 'approach_alert', overspeed: 'overspeed_alert' } as const;

export type ReplayEvent =
  | { type: 'road_entered' | 'road_exited'; timestampMs: number; direction: Direction; km: number }
  | {
      type: 'approach_alert' | 'overspeed_alert';
      timestampMs: number;
      checkpointId: string;
      distanceM: number;
    };

/** Runs a recorded drive through the app's tracking and alert runtime, with default settings. */
export async function replayDrive(road: ReplayRoad, fixes: Fix[]): Promise<ReplayEvent[]> {
  const services = createFakeServices({
    apiBaseUrl: 'http://replay.invalid',
    fetch: () => Promise.reject(new TypeError('A replay has no server')),
    map: null,
  });
  const store = await createAppStore(services);
  store.queryClient.setQueryData(store.queries.staticData.queryKey, createStaticData(road));

  const events: ReplayEvent[] = [];

  function recordAlert(alert: FiredAlert): void {
    if (alert.type === 'checkpoint' || alert.type === 'overspeed') {
      events.push({
        type: ALERT_EVENT_TYPES[alert.type],
        timestampMs: Date.now(),
        checkpointId: alert.checkpoint.id,
        distanceM: Math.round(alert.distanceM),
      });
    }
  }

  function recordRoadEvent(
    type: 'road_entered' | 'road_exited',
    { direction, km }: RoadPosition,
  ): void {
    events.push({ type, timestampMs: Date.now(), direction, km: Number(km.toFixed(3)) });
  }

  store.tracking.subscribe(({ position }, { position: previous }) => {
    // A reversal leaves one carriageway and enters the other.
    if (previous && previous.direction !== position?.direction) {
      recordRoadEvent('road_exited', previous);
    }
    if (position && position.direction !== previous?.direction) {
      recordRoadEvent('road_entered', position);
    }
  });

  const clock = FakeTimers.install({
    now: fixes[0]?.timestampMs,
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
  const engine = startAlertEngine(store, {
    deliverAlert: recordAlert,
    closeAlert: () => undefined,
    closeAlertsExcept: () => undefined,
  });
  try {
    for (const fix of fixes) {
      if (fix.timestampMs > clock.now) {
        // The last millisecond fires no timer: a fix precedes an estimate due at the same instant.
        await clock.tickAsync(fix.timestampMs - clock.now - 1);
        clock.setSystemTime(fix.timestampMs);
      }
      engine.handleFix(fix);
      if (store.tracking.getState().lastFix === fix) {
        // Follows a recording whose clock was set back, once tracking has accepted the new clock.
        clock.setSystemTime(fix.timestampMs);
      }
    }
    return events;
  } finally {
    engine.stop();
    clock.uninstall();
  }
}
