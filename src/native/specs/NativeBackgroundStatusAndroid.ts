import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen reads this file. BackgroundStatusModule.kt implements it. */
export interface Spec extends TurboModule {
  /** Whether this process has had an activity. */
  wasActivityCreated(): boolean;
  /** Whether the foreground service runs, according to the system. */
  isServiceRunning(): Promise<boolean>;
  isBackgroundRestricted(): Promise<boolean>;
  /** One of the `LOCATION_MODE_` constants of `PowerManager`. */
  getLocationPowerSaveMode(): Promise<number>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('BackgroundStatusAndroid');
