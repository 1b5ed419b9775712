import { z } from 'zod';
import type { Address, BookingInput, Place } from '../../services/api';
import type { Coordinates } from '../../services/platform/types';
import { findNearestArea } from '../../utils/areas';

/** The value of the location control. */
export interface LocationChoice {
  source: 'device' | 'saved' | 'pin' | 'area';
  place: Place;
  /** Present for the source `saved`, until the user edits the text. */
  savedAddress?: Pick<Address, 'id' | 'label'>;
}

/** A form field that needs a location. */
export const locationChoiceSchema = z.custom<LocationChoice>(Boolean);

export function createLocationChoice(
  source: LocationChoice['source'],
  { lat, lng }: Coordinates,
  text = '',
): LocationChoice {
  return {
    source,
    place: {
      lat,
      lng,
      text,
      area: findNearestArea({ lat, lng })?.en,
      isApproximate: source === 'area',
    },
  };
}

export function createSavedLocationChoice({
  id,
  label,
  lat,
  lng,
  text,
  area,
  isApproximate,
}: Address): LocationChoice {
  return {
    source: 'saved',
    place: { lat, lng, text, area, isApproximate },
    savedAddress: { id, label },
  };
}

/** A booking refers to an unedited saved address by its id, and carries any other place itself. */
export function toAddressInput(
  choice: LocationChoice | undefined,
): Pick<BookingInput, 'addressId' | 'address'> {
  return choice?.savedAddress ? { addressId: choice.savedAddress.id } : { address: choice?.place };
}
