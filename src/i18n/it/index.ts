import about from './about.json';
import alerts from './alerts.json';
import alertStatus from './alertStatus.json';
import cameras from './cameras.json';
import common from './common.json';
import commute from './commute.json';
import driving from './driving.json';
import eventKinds from './eventKinds.json';
import events from './events.json';
import limitations from './limitations.json';
import map from './map.json';
import more from './more.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import position from './position.json';
import reports from './reports.json';
import rescue from './rescue.json';
import serviceAreas from './serviceAreas.json';
import settings from './settings.json';
import startFailure from './startFailure.json';
import travelTimes from './travelTimes.json';
import weather from './weather.json';

export const it = {
  about,
  alerts,
  alertStatus,
  cameras,
  common,
  commute,
  driving,
  eventKinds,
  events,
  limitations,
  map,
  more,
  notifications,
  onboarding,
  position,
  reports,
  rescue,
  serviceAreas,
  settings,
  startFailure,
  travelTimes,
  weather,
};
