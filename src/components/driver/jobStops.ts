import type { Contact, Job } from '../../services/api';
import type { Coordinates } from '../../services/platform/types';

interface JobStop {
  /** Absent for an ambulance without a destination pin. */
  position?: Coordinates;
  isApproximate: boolean;
  /** The person to meet there. */
  contact?: Contact;
}

/** Returns where the driver goes next: the pickup, and the drop-off once the job is picked up. */
export function getNextStop({
  state,
  pickup,
  drop,
  isDropApproximate,
  contact,
  pickupContact,
}: Job): JobStop {
  const isPickedUp = state === 'picked_up';
  const { lat, lng } = (isPickedUp ? drop : pickup) ?? {};
  return {
    position: lat === undefined || lng === undefined ? undefined : { lat, lng },
    isApproximate: Boolean(isPickedUp ? isDropApproximate : pickup?.isApproximate),
    contact: isPickedUp ? contact : (pickupContact ?? contact),
  };
}
