import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Position = { lat: number; lng: number };
type Failure = { isDisabled: boolean };

export interface Spec extends TurboModule {
  startUpdates(intervalMs: number): void;
  stopUpdates(): void;
  readonly onPosition: CodegenTypes.EventEmitter<Position>;
  readonly onFailure: CodegenTypes.EventEmitter<Failure>;
}

/** iOS only. WanzaLocationWatcher.mm implements it. */
export default TurboModuleRegistry.getEnforcing<Spec>('LocationWatcher');
