import type { Coordinates, LocationService, Unsubscribe } from '../types';
import type { PositionObserver } from './positionObserver';
import { startPositionUpdates } from './positionUpdates';

const POSITION_TIMEOUT_MS = 15_000;

/** All callers share one native watch, which runs while any of them waits. */
export function createLocationService(): LocationService {
  const observers = new Set<PositionObserver>();
  let stopUpdates: Unsubscribe | undefined;

  function addObserver(observer: PositionObserver): Unsubscribe {
    observers.add(observer);
    stopUpdates ??= startPositionUpdates({
      onPosition: position => observers.forEach(({ onPosition }) => onPosition(position)),
      onFailure: failure => observers.forEach(({ onFailure }) => onFailure(failure)),
    });
    return () => {
      observers.delete(observer);
      if (observers.size === 0) {
        stopUpdates?.();
        stopUpdates = undefined;
      }
    };
  }

  /** With Play services, the library's own getCurrentPosition has no timeout and crashes when calls overlap. */
  function getCurrentPosition(): Promise<Coordinates> {
    let timer: ReturnType<typeof setTimeout>;
    let removeObserver: Unsubscribe;
    return new Promise<Coordinates>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      removeObserver = addObserver({
        onPosition: resolve,
        onFailure: ({ isDisabled }) => isDisabled && reject(new Error('location is disabled')),
      });
    }).finally(() => {
      clearTimeout(timer);
      removeObserver();
    });
  }

  return {
    getCurrentPosition,
    watchPosition: (onPosition, onError) => addObserver({ onPosition, onFailure: () => onError() }),
  };
}
