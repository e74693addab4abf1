import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { findDeviations, readExpectedAlerts } from './expectedAlerts';
import { readRoadFile, readTraceFile } from './inputFiles';
import { replayDrive } from './replayDrive';

const DRIVES_DIRECTORY = join(__dirname, 'fixtures/gps-faults');

it.each(readdirSync(DRIVES_DIRECTORY))('gives the expected alerts for the drive %s', async name => {
  const directory = join(DRIVES_DIRECTORY, name);

  const events = await replayDrive(
    readRoadFile(join(directory, 'static.json')),
    readTraceFile(join(directory, 'trace.csv')),
  );

  expect(findDeviations(events, readExpectedAlerts(join(directory, 'expected.json')))).toEqual([]);
});
