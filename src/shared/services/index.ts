import type {
  CallStateService,
  NotificationService,
  SoundService,
  SpeechService,
  VibrationService,
} from './alerts';
import type {
  AppStateService,
  KeepAwakeService,
  LinkingService,
  LocaleService,
  Logger,
  NetworkService,
  StorageService,
} from './device';
import type { GeofenceService } from './geofences';
import type {
  ForegroundService,
  LocationService,
  PermissionService,
  PowerService,
} from './location';
import type { MapComponents } from './map';
import type { PhotoService } from './photos';
import type { PushGateway } from './pushGateway';
import type { StatusChannel } from './statusChannel';

export type * from './alerts';
export type * from './device';
export type * from './geofences';
export type * from './location';
export type * from './map';
export type * from './photos';
export type * from './pushGateway';
export type * from './statusChannel';

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  appState: AppStateService;
  callState: CallStateService;
  foregroundService: ForegroundService;
  geofences: GeofenceService;
  keepAwake: KeepAwakeService;
  linking: LinkingService;
  locale: LocaleService;
  location: LocationService;
  logger: Logger;
  map: MapComponents;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  photos: PhotoService;
  power: PowerService;
  pushGateway: PushGateway;
  sound: SoundService;
  speech: SpeechService;
  statusChannel: StatusChannel;
  storage: StorageService;
  vibration: VibrationService;
}
