import type { Direction } from '../api/types';

export interface MapSelection {
  kind: 'event' | 'checkpoint' | 'camera' | 'serviceArea';
  id: string;
  /** The other events of a shared marker, which the sheet lists. */
  groupedEventIds?: string[];
}

export type RootStackParamList = {
  Onboarding: undefined;
  /** `selection` centres the map on an item and opens its sheet. */
  Home: { selection?: MapSelection } | undefined;
  Driving: undefined;
  Events: undefined;
  TravelTimes: { direction: Direction } | undefined;
  Commute: undefined;
  CommutePicker: undefined;
  Cameras: undefined;
  Camera: { cameraId: string };
  ServiceAreas: undefined;
  ServiceArea: { serviceAreaId: string };
  Weather: undefined;
  More: undefined;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
  /** `failedReportId` opens the form on a refused report, to edit and resend it. */
  Report: { failedReportId?: string } | undefined;
  MyReports: undefined;
  Rescue: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
