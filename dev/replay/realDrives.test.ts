import { join } from 'node:path';

import type { Fix } from '../../src/shared/types/geo';
import { readRoadFile, readTraceFile } from './inputFiles';
import { replayDrive } from './replayDrive';
import { readExpectedPasses, scoreReplay } from './scoreReplay';

const dataDirectory = process.env.REAL_DATA_DIRECTORY;
const describeWithData = dataDirectory ? describe : describe.skip;

/** With the number of required checkpoint passes: 125 in all. */
const DRIVES: [string, number][] = [
  ['a68-delayed-fixes', 27],
  ['amsterdam-a10-tunnel', 19],
  ['kola-highway-stop-and-go', 12],
  ['santander-s10-westbound-queue', 15],
  ['us101-northbound', 52],
];

/** About 3 m of error that changes with every fix. */
function addNoise(fix: Fix, index: number): Fix {
  const amplitudeDeg = 0.00003;
  return {
    ...fix,
    lat: fix.lat + amplitudeDeg * Math.sin(index ** 2),
    lng: fix.lng + amplitudeDeg * Math.cos(index ** 3),
  };
}

describeWithData.each(DRIVES)('the recording %s', (name, passCount) => {
  function getPath(fileName: string): string {
    return join(dataDirectory ?? '', 'drives', name, fileName);
  }

  async function scoreTrace(
    transform: (fixes: Fix[]) => Fix[],
  ): Promise<ReturnType<typeof scoreReplay>> {
    const fixes = transform(readTraceFile(getPath('trace.csv')));
    const events = await replayDrive(readRoadFile(getPath('static.json')), fixes);
    return scoreReplay(events, readExpectedPasses(getPath('expected.csv')));
  }

  it(`gives ${passCount} timely alerts and no false one`, async () => {
    const score = await scoreTrace(fixes => fixes);

    expect(score).toEqual({ timelyCount: passCount, missedIds: [], falseIds: [] });
  });

  it('gives no false alert with noise, no speed and every third fix dropped', async () => {
    const score = await scoreTrace(fixes =>
      fixes
        .filter((_, index) => index % 3 !== 0)
        .map((fix, index) => ({ ...addNoise(fix, index), speedKmh: null })),
    );

    expect(score.falseIds).toEqual([]);
    expect(score.timelyCount).toBeGreaterThanOrEqual(0.85 * passCount);
  });
});
