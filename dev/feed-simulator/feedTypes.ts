import type { RoadPoint, RoadRange } from '../../src/domain/road/roadPoint';
import type { components } from '../../src/shared/api/schema';

type Schemas = components['schemas'];

export type FeedDocument = Schemas['FeedDocumentRequest'];
export type FeedCheckpoint = Schemas['FeedCheckpointRequest'];
export type FeedForecast = Schemas['FeedForecastRequest'];
export type FeedFuelPrice = Schemas['FeedFuelPriceRequest'];
export type SensorReading = Schemas['FeedSensorReadingRequest'] & RoadPoint;
export type FeedEvent = Schemas['FeedEventRequest'] & RoadRange;

/** What an event is, without its location and times. */
export interface EventTemplate extends Pick<
  FeedEvent,
  'type' | 'subtype' | 'scope' | 'description'
> {
  lengthM: number;
}
