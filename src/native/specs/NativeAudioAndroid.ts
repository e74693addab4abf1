import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen reads this file. AudioModule.kt implements it. */
export interface Spec extends TurboModule {
  /** One of the `MODE_` constants of `AudioManager`. */
  getMode(): Promise<number>;
  /** Requests transient focus, which lowers other audio. Resolves to whether it was granted. */
  requestFocus(): Promise<boolean>;
  abandonFocus(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('AudioAndroid');
