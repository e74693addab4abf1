import type { components } from './schema';

type Schemas = components['schemas'];

/** The app replaces a value of `Field` that only a newer server has with `unknown`. */
type WithUnknown<Type, Field extends keyof Type> = Omit<Type, Field> &
  Record<Field, Type[Field] | 'unknown'>;

export type Direction = Schemas['Direction'];
export type StaticData = Schemas['StaticData'];
export type Road = Schemas['Road'];
export type Branch = Schemas['Branch'];
export type RoadSegment = Schemas['RoadSegment'];
export type Checkpoint = Schemas['Checkpoint'];
export type CheckpointKind = Schemas['CheckpointKind'];
export type Camera = Schemas['Camera'];
export type CameraFrame = Schemas['CameraFrame'];
export type ServiceArea = Schemas['ServiceArea'];
export type Fuel = Schemas['Fuel'];
export type FuelPrice = Schemas['FuelPrice'];
export type TrafficEvent = Schemas['TrafficEvent'];
export type EventType = Schemas['EventType'];
export type EventScope = Schemas['EventScope'];
export type EventSubtype = Schemas['EventSubtype'];
export type FeedVersion = Schemas['FeedVersion'];
export type TravelTime = Schemas['TravelTime'];
export type UsualTravelTimes = Schemas['UsualTravelTimes'];
export type SpeedState = Schemas['SpeedState'];
export type Trend = Schemas['Trend'];
export type Forecast = WithUnknown<Schemas['Forecast'], 'icon'>;
export type Report = Schemas['Report'];
export type ReportRequest = Schemas['ReportRequest'];
export type ReportCategory = Schemas['ReportCategory'];
export type ReportStatus = Schemas['ReportStatus'];
/** A socket event has no `awaitsPhotos`, and neither has a server of release 1.0.0. */
export type ReportStatusUpdate = WithUnknown<
  Omit<Schemas['ReportStatusUpdate'], 'number' | 'awaitsPhotos'>,
  'status'
> & { awaitsPhotos?: boolean };
export type Rescue = Schemas['Rescue'];
export type RescueRequest = Schemas['RescueRequest'];
export type RescueKind = Schemas['RescueKind'];
export type RescueStatus = Schemas['RescueStatus'];
/** A server of release 1.0.0 gives no `number`, and its confirmation must still count. */
export type RescueStatusUpdate = WithUnknown<
  Omit<Schemas['RescueStatusUpdate'], 'number'>,
  'status'
> & { number?: number };
export type DeviceStatus = { reports: ReportStatusUpdate[]; rescues: RescueStatusUpdate[] };
