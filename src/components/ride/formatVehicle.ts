import type { RideDriver } from '../../services/api';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Returns the vehicle and its plate number, which never breaks across lines. */
export function formatVehicle({ vehicleDescription, plateNumber }: RideDriver): string {
  const plate = plateNumber.replace(/ /g, NO_BREAK_SPACE).replace(/-/g, `-${WORD_JOINER}`);
  return `${vehicleDescription}, ${plate}`;
}
