import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocationChoice } from '../../components/location/locationChoice';
import type { Destination, NearbyHospital } from '../../services/api';
import { createBookingBodyPatientConditionMax } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { findNearestArea } from '../../utils/areas';
import { phoneSchema } from '../../utils/validation';

export const ambulanceFormSchema = z.object({
  pickup: z
    .custom<LocationChoice>(Boolean, {
      abort: true,
      error: () => i18n.t('ride.ambulance.pickupRequired'),
    })
    .refine(({ place }) => !place.isApproximate || place.text.trim() !== '', {
      error: () => i18n.t('ride.ambulance.addressRequired'),
    }),
  patientCondition: z.string().max(createBookingBodyPatientConditionMax),
  contactPhone: phoneSchema,
});

export type AmbulanceFormControl = Control<z.infer<typeof ambulanceFormSchema>>;

export function toDestination({ name, lat, lng }: NearbyHospital): Destination {
  return { text: name, lat, lng, area: findNearestArea({ lat, lng })?.en };
}
