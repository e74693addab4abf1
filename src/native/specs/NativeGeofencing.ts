import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Position = { lat: number; lng: number };

type Region = {
  id: string;
  lat: number;
  lng: number;
  radiusM: number;
  /** "entry" or "exit". */
  transition: string;
};

/** Codegen reads this file. GeofencingModule.kt and GeofencingModule.mm implement it. */
export interface Spec extends TurboModule {
  /** Replaces every region. `options` is stored for the native code that runs without JavaScript. */
  setRegions(regions: Region[], options: CodegenTypes.UnsafeObject): Promise<void>;
  getLastPosition(): Promise<Position | null>;
  /** True on iOS from a region event until `finishWakeUp`. */
  hasPendingWakeUp(): boolean;
  /** Cancels the fallback notification, and on iOS the wake-up's own location updates. */
  finishWakeUp(): void;
  /** Emitted on iOS at each region event. */
  readonly onWakeUp: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Geofencing');
