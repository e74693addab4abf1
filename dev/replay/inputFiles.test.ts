import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSegment, createStaticData } from '../testing/factories';
import { createForkedTestRoadSegments } from '../testing/testRoad';
import { readRoadFile, readTraceFile } from './inputFiles';

const HEADER = 'timestamp_ms,lat,lng,accuracy_m,speed_mps,heading_deg';
const directory = mkdtempSync(join(tmpdir(), 'corsia-replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInputFile(content: string): string {
  const path = join(directory, 'input');
  writeFileSync(path, content);
  return path;
}

describe('readTraceFile', () => {
  it('converts a row to a fix', () => {
    expect(readTraceFile(writeInputFile(`${HEADER}\n1000,45,10,4,25,270\n`))).toEqual([
      { timestampMs: 1_000, lat: 45, lng: 10, accuracyM: 4, speedKmh: 90, headingDeg: 270 },
    ]);
  });

  it('reads an empty accuracy as 10 m, and an empty or negative speed or heading as unknown', () => {
    const fixes = readTraceFile(writeInputFile(`${HEADER}\n1000,45,10,,-1,\n`));

    expect(fixes).toMatchObject([{ accuracyM: 10, speedKmh: null, headingDeg: null }]);
  });

  it('accepts a file that a spreadsheet saved', () => {
    expect(
      readTraceFile(writeInputFile(`\uFEFF${HEADER}\r\n1000, 45, 10,,,\r\n\r\n`)),
    ).toHaveLength(1);
  });

  it.each([
    ['semicolons and decimal commas', 'timestamp_ms;lat;lng\n1000;45,5;10\n;;\n'],
    ['tabs', 'timestamp_ms\tlat\tlng\n1000\t45.5\t10\n'],
    ['another header case', 'Timestamp ms,LAT,Lng\n1000,45.5,10\n'],
    ['mixed line ends', 'timestamp_ms,lat,lng\r\n1000,45.5,10\n,,\n'],
  ])('accepts %s', (_name, content) => {
    expect(readTraceFile(writeInputFile(content))).toMatchObject([{ lat: 45.5, lng: 10 }]);
  });

  it.each([
    [`${HEADER}\n1000,45,10,,,\n2000,north,10,,,`, 'line 3, field "lat"'],
    [`${HEADER}\n1000,45,,,,`, 'line 2, field "lng"'],
    ['time,lat,lng\n1000,45,10', 'the first line lacks the columns timestamp_ms'],
    [`${HEADER}\n1000,45`, 'line 2'],
    [HEADER, 'the trace has no fixes'],
  ])('rejects %j with "%s"', (content, message) => {
    expect(() => readTraceFile(writeInputFile(content))).toThrow(message);
  });
});

describe('readRoadFile', () => {
  it('accepts a whole GET /static body', () => {
    const staticData = createStaticData({ segments: createForkedTestRoadSegments() });

    const road = readRoadFile(writeInputFile(JSON.stringify(staticData)));

    expect(road).toEqual({ segments: staticData.segments, checkpoints: staticData.checkpoints });
  });

  it('names a file that does not exist', () => {
    expect(() => readRoadFile(join(directory, 'missing.json'))).toThrow('missing.json');
  });

  it.each([
    ['{', 'JSON'],
    [JSON.stringify({ segments: [createSegment()] }), 'field "checkpoints"'],
    [
      JSON.stringify({ segments: [createSegment({ polyline: [] })] }),
      'field "segments.0.polyline"',
    ],
  ])('names the fault in invalid file %#', (content, message) => {
    expect(() => readRoadFile(writeInputFile(content))).toThrow(message);
  });
});
