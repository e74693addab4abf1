import { createSocketServices } from '../shared/api/socketServices';
import type { Services } from '../shared/services';
import { appState } from './appState';
import { callState } from './callState';
import { getApiBaseUrl, hasMapsKey } from './config';
import { createForegroundService } from './foregroundService';
import { keepAwake } from './keepAwake';
import { linking } from './linking';
import { locale } from './locale';
import { location } from './location';
import { logger } from './logger';
import { googleMap, svgMap } from './map';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { permissions } from './permissions';
import { photos } from './photos';
import { createSoundService } from './sound';
import { speech } from './speech';
import { storage } from './storage';
import { vibration } from './vibration';

export function createServices(): Services {
  const apiBaseUrl = getApiBaseUrl();
  return {
    ...createSocketServices(apiBaseUrl),
    apiBaseUrl,
    fetch: request => fetch(request),
    appState,
    callState,
    foregroundService: createForegroundService(),
    keepAwake,
    linking,
    locale,
    location,
    logger,
    map: hasMapsKey() ? googleMap : svgMap,
    network: createNetworkService(),
    notifications: createNotificationService(),
    permissions,
    photos,
    sound: createSoundService(),
    speech,
    storage,
    vibration,
  };
}
