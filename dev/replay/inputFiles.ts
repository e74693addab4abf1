import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import type { StaticData } from '../../src/shared/api/types';
import { KMH_PER_MPS } from '../../src/shared/constants/units';
import type { Fix } from '../../src/shared/types/geo';

const DEFAULT_ACCURACY_M = 10;

export type ReplayRoad = Pick<StaticData, 'segments' | 'checkpoints'>;

const latSchema = z.number().min(-90).max(90);
const lngSchema = z.number().min(-180).max(180);
const directionSchema = z.enum(['E', 'W']);
const branchSchema = z.string().nullable().default(null);
const optionalTimeSchema = z.iso.datetime({ offset: true }).nullable().default(null);

// The file comes from a person, not from the server, so its shape is checked.
const roadSchema = z.object({
  segments: z
    .array(
      z.object({
        id: z.string(),
        fromJunction: z.string(),
        toJunction: z.string(),
        branch: branchSchema,
        direction: directionSchema,
        startKm: z.number(),
        endKm: z.number(),
        polyline: z.array(z.tuple([latSchema, lngSchema])).min(2),
      }),
    )
    .min(1),
  checkpoints: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(['fixed', 'mobile', 'average_start', 'average_end']),
      branch: branchSchema,
      direction: directionSchema,
      km: z.number(),
      lat: latSchema,
      lng: lngSchema,
      limitKmh: z.number(),
      activeFrom: optionalTimeSchema,
      activeTo: optionalTimeSchema,
    }),
  ),
}) satisfies z.ZodType<ReplayRoad>;

const traceRowSchema = z.object({
  timestamp_ms: z.number().min(0),
  lat: latSchema,
  lng: lngSchema,
  accuracy_m: z.number().min(0).default(DEFAULT_ACCURACY_M),
  speed_mps: z.number().optional(),
  heading_deg: z.number().optional(),
});

const REQUIRED_TRACE_COLUMNS = ['timestamp_ms', 'lat', 'lng'];
const TRACE_COLUMNS = Object.keys(traceRowSchema.shape);

function parseOrThrow<Value>(schema: z.ZodType<Value>, input: unknown, location: string): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${location}, field "${issue?.path.join('.')}": ${issue?.message}`);
  }
  return result.data;
}

function parseFile<Value>(path: string, parseText: (text: string) => Value): Value {
  try {
    return parseText(readFileSync(path, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`${path}: ${error instanceof Error ? error.message : String(error)}`, {
      cause: error,
    });
  }
}

/** Receivers write an unknown speed or heading as a negative number. */
function getKnownValue(value: number | undefined): number | null {
  return value === undefined || value < 0 ? null : value;
}

function convertToFix(row: z.infer<typeof traceRowSchema>): Fix {
  const speedMps = getKnownValue(row.speed_mps);
  return {
    lat: row.lat,
    lng: row.lng,
    timestampMs: Math.round(row.timestamp_ms),
    accuracyM: row.accuracy_m,
    speedKmh: speedMps === null ? null : speedMps * KMH_PER_MPS,
    headingDeg: getKnownValue(row.heading_deg),
  };
}

/** Accepts a decimal comma, as a spreadsheet writes it beside semicolons. */
function parseCell(value: string): number | undefined {
  return value === '' ? undefined : Number(value.replace(',', '.'));
}

function normalizeHeader(names: string[]): string[] {
  const columns = names.map(name => name.toLowerCase().replace(/[\s-]+/g, '_'));
  const missingColumns = REQUIRED_TRACE_COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the first line lacks the columns ${missingColumns.join(', ')}`);
  }
  return columns;
}

function parseTrace(text: string): Fix[] {
  const rows = parse(text, {
    columns: normalizeHeader,
    // No column name contains a separator, so the first one in the file is the file's.
    delimiter: /[,;\t|]/.exec(text)?.[0],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  }) as { record: Record<string, string>; info: { lines: number } }[];
  if (rows.length === 0) {
    throw new Error('the trace has no fixes');
  }
  return rows.map(({ record, info }) => {
    const cells = TRACE_COLUMNS.map(column => [column, parseCell(record[column] ?? '')]);
    return convertToFix(
      parseOrThrow(traceRowSchema, Object.fromEntries(cells), `line ${info.lines}`),
    );
  });
}

/** Throws an error that names the file and the field at fault. */
export function readRoadFile(path: string): ReplayRoad {
  return parseFile(path, text => parseOrThrow(roadSchema, JSON.parse(text), 'invalid road'));
}

/** Throws an error that names the file, and the line and column at fault. */
export function readTraceFile(path: string): Fix[] {
  return parseFile(path, parseTrace);
}
