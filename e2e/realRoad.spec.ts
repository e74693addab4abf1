import { expect, test } from '@playwright/test';
import CheapRuler from 'cheap-ruler';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findDeviations, readExpectedAlerts } from '../dev/replay/expectedAlerts';
import { readTraceFile } from '../dev/replay/inputFiles';
import { replayDrive } from '../dev/replay/replayDrive';
import { startIsolatedServer } from '../dev/server/startIsolatedServer';
import type { Direction, StaticData } from '../src/shared/api/types';
import { KMH_PER_MPS, SECOND_MS } from '../src/shared/constants/units';
import type { Fix } from '../src/shared/types/geo';

const SPEED_KMH = 85;

interface RoadFeature {
  properties: { type: string; direction?: Direction; destination?: string; id?: string };
  geometry: { coordinates: [number, number][] };
}

const dataDirectory = process.env.REAL_DATA_DIRECTORY;

/** Follows the file's own line, so that the drive does not depend on the import or the app. */
function createDriveFixes({ geometry }: RoadFeature): Fix[] {
  const line = geometry.coordinates;
  const ruler = new CheapRuler(line[0]![1], 'meters');
  const stepM = SPEED_KMH / KMH_PER_MPS;
  const startMs = Date.now();
  return Array.from({ length: ruler.lineDistance(line) / stepM }, (_, index) => {
    const [lng, lat] = ruler.along(line, index * stepM);
    const timestampMs = startMs + index * SECOND_MS;
    return { lat, lng, timestampMs, accuracyM: 10, speedKmh: SPEED_KMH, headingDeg: null };
  });
}

async function importRoad(roadFile: string): Promise<StaticData> {
  const server = await startIsolatedServer(roadFile);
  try {
    return (await (await fetch(`${server.baseUrl}/static`)).json()) as StaticData;
  } finally {
    await server.stop();
  }
}

test.describe('the real road, imported by the real server', () => {
  test.skip(!dataDirectory, 'REAL_DATA_DIRECTORY is not set');

  let features: RoadFeature[];
  let staticData: StaticData;

  test.beforeAll(async () => {
    const roadFile = path.resolve(dataDirectory!, 'fi-pi-li/road.geojson');
    ({ features } = JSON.parse(readFileSync(roadFile, 'utf8')) as { features: RoadFeature[] });
    staticData = await importRoad(roadFile);
  });

  for (const { destination, checkpointCount } of [
    { destination: 'Livorno', checkpointCount: 4 },
    { destination: 'Firenze', checkpointCount: 6 },
  ]) {
    test(`a drive towards ${destination} alerts for exactly its ${checkpointCount} checkpoints`, async () => {
      const carriageway = features.find(
        ({ properties }) => properties.destination === destination,
      )!;
      const expectedIds = features
        .map(feature => feature.properties)
        .filter(
          ({ type, direction }) =>
            type === 'checkpoint' && direction === carriageway.properties.direction,
        )
        .map(checkpoint => checkpoint.id);

      const events = await replayDrive(staticData, createDriveFixes(carriageway));

      const alertedIds = events.flatMap(event =>
        event.type === 'approach_alert' ? event.checkpointId : [],
      );
      expect(alertedIds).toHaveLength(checkpointCount);
      expect(alertedIds.sort()).toEqual(expectedIds.sort());
    });
  }
});

test.describe('the real fork, imported by the real server', () => {
  test.skip(!dataDirectory, 'REAL_DATA_DIRECTORY is not set');

  let staticData: StaticData;

  test.beforeAll(async () => {
    staticData = await importRoad(path.resolve(dataDirectory!, 'fork-drives/road.geojson'));
  });

  for (const name of [
    'firenze-to-livorno',
    'firenze-to-pisa',
    'livorno-to-firenze',
    'pisa-to-firenze',
  ]) {
    test(`the drive ${name} stays on the road and gives the expected alerts`, async () => {
      const directory = path.resolve(dataDirectory!, 'fork-drives', name);
      const expected = readExpectedAlerts(path.join(directory, 'expected.json'));

      const events = await replayDrive(
        staticData,
        readTraceFile(path.join(directory, 'trace.csv')),
      );

      expect(findDeviations(events, expected)).toEqual([]);
    });
  }
});
