import { parseArgs } from 'node:util';

import { readRoadFile, readTraceFile } from './inputFiles';
import { replayDrive } from './replayDrive';

const USAGE = 'Usage: npm run --silent replay -- --static FILE --trace FILE';

async function printReplay(): Promise<void> {
  const { values } = parseArgs({
    options: { static: { type: 'string' }, trace: { type: 'string' } },
  });
  if (!values.static || !values.trace) {
    throw new Error(USAGE);
  }
  const events = await replayDrive(readRoadFile(values.static), readTraceFile(values.trace));
  process.stdout.write(events.map(event => `${JSON.stringify(event)}\n`).join(''));
}

printReplay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
