import type { components } from '../../src/shared/api/schema';

type Schemas = components['schemas'];

export type FeedDocument = Schemas['FeedDocumentRequest'];
export type FeedCheckpoint = Schemas['FeedCheckpointRequest'];
export type FeedForecast = Schemas['FeedForecastRequest'];
export type FeedFuelPrice = Schemas['FeedFuelPriceRequest'];
export type SensorReading = Schemas['FeedSensorReadingRequest'] & { km: number };
