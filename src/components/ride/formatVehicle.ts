import type { RideDriver } from '../../services/api';
import { preventLineBreaks } from '../../utils/lineBreaks';

export function formatVehicle({ vehicleDescription, plateNumber }: RideDriver): string {
  return `${vehicleDescription}, ${preventLineBreaks(plateNumber)}`;
}
