import { createCheckpoint, createFix } from '../testing/factories';
import { createTestRoadSegments } from '../testing/testRoad';
import { replayDrive } from './replayDrive';

const ROAD = {
  segments: createTestRoadSegments(),
  checkpoints: [createCheckpoint({ id: 'camera', km: 10 })],
};

it('reports entry, both alerts and exit on the clock of the trace', async () => {
  const onRoadFixes = [9.45, 9.48, 9.51, 9.63, 9.75, 9.88].map(km => ({ km, speedKmh: 108 }));
  const offRoadFixes = [200, 220, 240].map(offsetM => ({ km: 9.9, offsetM }));
  const fixes = [...onRoadFixes, ...offRoadFixes].map((options, index) =>
    createFix({ ...options, timestampMs: index * 1_000 }),
  );

  const events = await replayDrive(ROAD, fixes);

  expect(events).toMatchObject([
    { type: 'road_entered', timestampMs: 1_000, direction: 'W', km: 9.48 },
    { type: 'approach_alert', timestampMs: 2_000, checkpointId: 'camera', distanceM: 490 },
    { type: 'overspeed_alert', timestampMs: 5_000, checkpointId: 'camera', distanceM: 120 },
    { type: 'road_exited', timestampMs: 8_000 },
  ]);
});

it('alerts from the estimate during a gap in the trace', async () => {
  const fixes = [
    createFix({ km: 9.285, speedKmh: 90, timestampMs: 0 }),
    createFix({ km: 9.31, speedKmh: 90, timestampMs: 1_000 }),
    createFix({ km: 9.81, speedKmh: 90, timestampMs: 21_000 }),
  ];

  const events = await replayDrive(ROAD, fixes);

  expect(events[1]).toMatchObject({ type: 'approach_alert', timestampMs: 9_000 });
});

it('alerts at 500 real metres where the km posts are 15% shorter than the geometry', async () => {
  const segments = ROAD.segments.map(segment => ({
    ...segment,
    startKm: segment.startKm * 0.85,
    endKm: segment.endKm * 0.85,
  }));
  const checkpoints = [{ ...createCheckpoint({ km: 10 }), km: 8.5 }];
  const fixes = [9.43, 9.46, 9.49, 9.52].map((km, index) =>
    createFix({ km, timestampMs: index * 1_000 }),
  );

  const events = await replayDrive({ segments, checkpoints }, fixes);

  expect(events[1]).toMatchObject({ type: 'approach_alert', timestampMs: 3_000, distanceM: 480 });
});

it('alerts 500 m before the coordinates of a checkpoint whose km label is 400 m off', async () => {
  const checkpoints = [{ ...createCheckpoint({ km: 10 }), km: 10.4 }];
  const fixes = [9.46, 9.49, 9.52].map((km, index) =>
    createFix({ km, timestampMs: index * 1_000 }),
  );

  const events = await replayDrive({ ...ROAD, checkpoints }, fixes);

  expect(events[1]).toMatchObject({ type: 'approach_alert', distanceM: 480 });
});
