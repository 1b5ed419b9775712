import type { Booking, BookingInput, Destination } from '../services/api';
import { formatPhone } from './phone';

function serializePlace(place?: Destination): string | undefined {
  return place && `${place.lat},${place.lng},${place.text}`;
}

/** Serializes what the user entered, in the form in which the server stores it. */
function serializeInput(input: BookingInput): string {
  return JSON.stringify([
    input.providerId,
    input.fulfilment,
    input.patientId,
    input.addressId ?? serializePlace(input.address),
    input.notes?.trim() ?? '',
    input.attachmentUrls ?? [],
    input.serviceId,
    input.scheduleId,
    input.slotStart && Date.parse(input.slotStart),
    input.lines?.map(({ itemId, qty }) => [itemId, qty]) ?? [],
    serializePlace(input.pickup),
    serializePlace(input.destination),
    input.patientCondition?.trim() ?? '',
    input.contactPhone && formatPhone(input.contactPhone),
    input.destinationFacility,
    input.treatment,
    input.travelStartDate,
    input.travelEndDate,
    input.partySize,
  ]);
}

/** True when booking holds all that input asks for, and nothing else. */
export function matchesBookingInput(booking: Booking, input: BookingInput): boolean {
  const providerId = booking.providerId ?? undefined;
  const storedInput = { ...booking, ...booking.ambulance, ...booking.tourism, providerId };
  // The server chooses these three where input omits them.
  const completedInput = {
    ...input,
    providerId: input.providerId ?? providerId,
    fulfilment: input.fulfilment ?? booking.fulfilment,
    scheduleId: input.scheduleId ?? booking.scheduleId,
  };
  return serializeInput(storedInput) === serializeInput(completedInput);
}
