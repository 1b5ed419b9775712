import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocationChoice } from '../../components/location/locationChoice';
import type { Destination, NearbyHospital } from '../../services/api';
import { createBookingBodyPatientConditionMax } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { findNearestArea } from '../../utils/areas';
import { phoneSchema } from '../../utils/validation';

type AmbulanceFormValues = {
  pickup: LocationChoice;
  patientCondition: string;
  contactPhone: string;
};

export type AmbulanceFormControl = Control<AmbulanceFormValues>;

/** An area needs a typed address. So does a pin that was placed without the device's position as a guide. */
export function createAmbulanceFormSchema(
  isLocationDenied: boolean,
): z.ZodType<AmbulanceFormValues, AmbulanceFormValues> {
  const needsText = ({ source, place }: LocationChoice): boolean =>
    place.isApproximate || (isLocationDenied && source === 'pin');
  return z.object({
    pickup: z
      .custom<LocationChoice>(Boolean, {
        abort: true,
        error: () => i18n.t('ride.ambulance.pickupRequired'),
      })
      .refine(pickup => !needsText(pickup) || pickup.place.text.trim() !== '', {
        error: () => i18n.t('ride.ambulance.addressRequired'),
      }),
    patientCondition: z.string().max(createBookingBodyPatientConditionMax),
    contactPhone: phoneSchema,
  });
}

export function toDestination({ name, lat, lng }: NearbyHospital): Destination {
  return { text: name, lat, lng, area: findNearestArea({ lat, lng })?.en };
}
