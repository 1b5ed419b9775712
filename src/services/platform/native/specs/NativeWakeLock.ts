import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** A partial wake lock, which keeps the CPU running while the screen is off. Both methods are idempotent. */
export interface Spec extends TurboModule {
  acquireLock(): void;
  releaseLock(): void;
}

/** Null on iOS. WakeLockModule.kt implements it. */
export default TurboModuleRegistry.get<Spec>('WakeLock');
