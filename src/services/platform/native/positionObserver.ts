import type { Coordinates } from '../types';

export const POSITION_INTERVAL_MS = 2_000;

export interface PositionObserver {
  onPosition(position: Coordinates): void;
  /** isDisabled means that no position will come until the user changes a system setting. */
  onFailure(failure: { isDisabled: boolean }): void;
}
