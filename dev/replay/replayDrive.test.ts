import { createCheckpoint, createFix } from '../testing/factories';
import { createTestRoadSegments } from '../testing/testRoad';
import { replayDrive } from './replayDrive';

const ROAD = {
  segments: createTestRoadSegments(),
  checkpoints: [createCheckpoint({ id: 'camera', km: 10 })],
};

it('reports entry, both alerts and exit on the clock of the trace', async () => {
  const onRoadFixes = [9.45, 9.48, 9.51, 9.88].map(km => ({ km, speedKmh: 108 }));
  const offRoadFixes = [200, 220, 240].map(offsetM => ({ offsetM }));
  const fixes = [...onRoadFixes, ...offRoadFixes].map((options, index) =>
    createFix({ ...options, timestampMs: index * 1_000 }),
  );

  const events = await replayDrive(ROAD, fixes);

  expect(events).toMatchObject([
    { type: 'road_entered', timestampMs: 1_000, direction: 'W', km: 9.48 },
    { type: 'approach_alert', timestampMs: 2_000, checkpointId: 'camera', distanceM: 490 },
    { type: 'overspeed_alert', timestampMs: 3_000, checkpointId: 'camera', distanceM: 120 },
    { type: 'road_exited', timestampMs: 6_000 },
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
