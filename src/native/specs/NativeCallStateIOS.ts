import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen reads this file. CallStateModule.mm implements it. */
export interface Spec extends TurboModule {
  /** Includes a call that is ringing. */
  isCallActive(): Promise<boolean>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('CallStateIOS');
