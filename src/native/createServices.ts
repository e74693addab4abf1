import { createSocketServices } from '../shared/api/socketServices';
import type { Services } from '../shared/services';
import { appState } from './appState';
import { createAudioSession } from './audioSession';
import { callState } from './callState';
import { getApiBaseUrl, hasMapsKey } from './config';
import { createForegroundService } from './foregroundService';
import { createGeofenceService } from './geofences';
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
import { power } from './power';
import { createSoundService } from './sound';
import { createSpeechService } from './speech';
import { storage } from './storage';
import { vibration } from './vibration';
import { registerWakeUpTask } from './wakeUpTask';

export function createServices(): Services {
  const apiBaseUrl = getApiBaseUrl();
  const audioSession = createAudioSession();
  const wakeUpTask = registerWakeUpTask();
  return {
    ...createSocketServices(apiBaseUrl),
    apiBaseUrl,
    fetch: request => fetch(request),
    appState,
    callState,
    foregroundService: createForegroundService(wakeUpTask),
    geofences: createGeofenceService(wakeUpTask),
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
    power,
    sound: createSoundService(audioSession),
    speech: createSpeechService(audioSession),
    storage,
    vibration,
  };
}
