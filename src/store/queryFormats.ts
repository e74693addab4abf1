import { z, type ZodType } from 'zod';

import {
  camerasSchema,
  eventsSchema,
  feedVersionSchema,
  forecastsSchema,
  staticDataSchema,
  travelTimesSchema,
  usualTravelTimesSchema,
} from '../shared/api/roadSchemas';
import type { VersionedFormat } from './migrations';
import type { Queries } from './queries';

export interface QueryFormat extends VersionedFormat {
  schema: ZodType;
}

/** Without its feed version, the road is fetched again, with the fields that the cache lacks. */
function clearFeedVersion(staticData: unknown): unknown {
  return { ...z.looseObject({}).parse(staticData), version: '' };
}

/** The stored format of each query. */
export const QUERY_FORMATS: Record<keyof Queries, QueryFormat> = {
  cameras: { version: 2, schema: camerasSchema },
  events: { version: 2, schema: eventsSchema },
  feedStatus: { version: 1, schema: feedVersionSchema },
  forecasts: { version: 1, schema: forecastsSchema },
  plannedEvents: { version: 1, schema: z.object({ version: z.string(), events: eventsSchema }) },
  staticData: { version: 2, schema: staticDataSchema, migrations: { 2: clearFeedVersion } },
  travelTimes: { version: 1, schema: travelTimesSchema },
  usualTravelTimes: { version: 1, schema: usualTravelTimesSchema },
};
