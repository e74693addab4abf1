import createClient from 'openapi-fetch';

import { getStartPoint, type RoadPoint } from '../../src/domain/road/roadPoint';
import { createRoadApi } from '../../src/shared/api/roadApi';
import type { paths } from '../../src/shared/api/schema';
import type { Camera, RoadSegment } from '../../src/shared/api/types';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import { readDemoFrame } from '../demo-data/cameraFrames';
import { getForecasts, getFuelPrices } from './dailyData';
import { getMobileCheckpoint, getPlannedEvents, getRecurringEvents } from './events';
import type { FeedEvent, SensorReading } from './feedTypes';
import { getRangeAround } from './locations';
import {
  getManualCheckpoints,
  getManualEvents,
  getManualSlowdowns,
  MANUAL_ENTRY_DURATION_MS,
  type ManualEntry,
} from './manualEntries';
import type { ManualKind } from './manualKinds';
import { createOperatorApi } from './operatorApi';
import { getEventSlowdowns, getSensorReadings } from './sensors';

const DEFAULT_FREE_FLOW_SPEED_KMH = 90;
/** The server's trend compares with the travel time of this long ago. */
const TREND_LOOKBACK_MS = 10 * MINUTE_MS;
const MINUTES_BEFORE_LATEST_FRAME = [4, 3, 2, 1, 0];
const CONCURRENT_CAMERA_COUNT = 4;

export interface FeedSimulator {
  /** Publishes earlier sensor readings, so that the first travel times have a trend. */
  publishHistory: () => Promise<void>;
  publishTraffic: () => Promise<void>;
  /** Uploads whichever of its last five frames each camera lacks. */
  publishFrames: () => Promise<void>;
  /** Publishes `kind` at `point` now, and keeps it in every snapshot for 10 min. */
  addEntry: (kind: ManualKind, point: RoadPoint) => Promise<void>;
  /** Withdraws everything that `addEntry` published. */
  clearEntries: () => Promise<void>;
}

interface SimulatorOptions {
  hasFuelPrices?: boolean;
  /** Without them, the only events are those of `addEntry`. */
  hasAutomaticEvents?: boolean;
}

/** Publishes through the operator API, for whichever road the server holds. */
export function createFeedSimulator(
  baseUrl: string,
  token: string,
  { hasFuelPrices = true, hasAutomaticEvents = true }: SimulatorOptions = {},
): FeedSimulator {
  const api = createRoadApi(createClient<paths>({ baseUrl }));
  const { publishDocument, uploadFrame } = createOperatorApi(baseUrl, token);
  let entries: ManualEntry[] = [];

  function getAutomaticEvents(segments: RoadSegment[], nowMs: number): FeedEvent[] {
    return hasAutomaticEvents ? getRecurringEvents(segments, nowMs) : [];
  }

  function getActiveEvents(segments: RoadSegment[], nowMs: number): FeedEvent[] {
    return [...getAutomaticEvents(segments, nowMs), ...getManualEvents(segments, entries)];
  }

  /** The API gives the free-flow speed only through travel times, which an empty server lacks. */
  async function fetchFreeFlowSpeedKmh(segments: RoadSegment[]): Promise<number> {
    const travelTimes = await api.getTravelTimes();
    if (travelTimes.length < segments.length) {
      return DEFAULT_FREE_FLOW_SPEED_KMH;
    }
    const lengthKm = segments.reduce(
      (sum, { startKm, endKm }) => sum + Math.abs(endKm - startKm),
      0,
    );
    const minutes = travelTimes.reduce((sum, time) => sum + time.freeFlowMinutes, 0);
    return (lengthKm * HOUR_MS) / (minutes * MINUTE_MS);
  }

  async function measureSpeeds(segments: RoadSegment[], nowMs: number): Promise<SensorReading[]> {
    const freeFlowSpeedKmh = await fetchFreeFlowSpeedKmh(segments);
    // Manual events slow no traffic, so that each raises its own warning and not a queue's.
    const slowdowns = [
      ...getEventSlowdowns(segments, getAutomaticEvents(segments, nowMs)),
      ...getManualSlowdowns(segments, entries, nowMs),
    ];
    return getSensorReadings({ segments, slowdowns, freeFlowSpeedKmh, nowMs });
  }

  async function uploadMissingFrames(camera: Camera, events: FeedEvent[]): Promise<void> {
    const currentMinute = Math.floor(Date.now() / MINUTE_MS);
    const latestFrameMs = camera.capturedAt ? Date.parse(camera.capturedAt) : 0;
    const missingMinutes = MINUTES_BEFORE_LATEST_FRAME.map(age => currentMinute - age).filter(
      minute => minute * MINUTE_MS > latestFrameMs,
    );
    for (const minute of missingMinutes) {
      await uploadFrame(camera.id, readDemoFrame(camera, events, minute), minute * MINUTE_MS);
    }
  }

  async function publishTraffic(): Promise<void> {
    const { road, segments, serviceAreas } = await api.getStaticData();
    const nowMs = Date.now();
    entries = entries.filter(entry => nowMs - entry.createdAtMs < MANUAL_ENTRY_DURATION_MS);
    const plannedEvents = hasAutomaticEvents ? getPlannedEvents(segments, nowMs) : [];
    await publishDocument({
      sensorReadings: await measureSpeeds(segments, nowMs),
      events: [...getActiveEvents(segments, nowMs), ...plannedEvents],
      checkpoints: [getMobileCheckpoint(segments, nowMs), ...getManualCheckpoints(entries)],
      fuelPrices: hasFuelPrices ? getFuelPrices(serviceAreas, nowMs) : undefined,
      forecasts: getForecasts(road, nowMs),
    });
  }

  return {
    publishTraffic,
    publishHistory: async () => {
      const { segments } = await api.getStaticData();
      const sensorReadings = await measureSpeeds(segments, Date.now() - TREND_LOOKBACK_MS);
      await publishDocument({ sensorReadings });
    },
    publishFrames: async () => {
      const { segments, cameras } = await api.getStaticData();
      const events = getActiveEvents(segments, Date.now());
      for (let index = 0; index < cameras.length; index += CONCURRENT_CAMERA_COUNT) {
        const batch = cameras.slice(index, index + CONCURRENT_CAMERA_COUNT);
        await Promise.all(batch.map(camera => uploadMissingFrames(camera, events)));
      }
    },
    addEntry: async (kind, point) => {
      const { segments } = await api.getStaticData();
      // A point beyond an end of its line would make the server refuse every later snapshot.
      const pointOnRoad = getStartPoint(getRangeAround(segments, point, { endM: 0 }));
      entries.push({ kind, point: pointOnRoad, createdAtMs: Date.now() });
      await publishTraffic();
    },
    clearEntries: async () => {
      entries = [];
      await publishTraffic();
    },
  };
}
