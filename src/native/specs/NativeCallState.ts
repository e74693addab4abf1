import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen reads this file. CallStateModule.kt and CallStateModule.mm implement it. */
export interface Spec extends TurboModule {
  isCallActive(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CallState');
