import { createVerifiedProvider, registerAccount } from './accounts';

const SLOT_MS = 30 * 60_000;
const HOUR_MS = 60 * 60_000;

/** Creates a client, a clinic and their accepted appointment in the first slot after hoursAhead. */
export async function createAcceptedAppointment(position, hoursAhead: number) {
  const client = await registerAccount();
  const clinic = await createVerifiedProvider({
    ...position,
    category: 'clinic',
    name: 'Sheger Clinic',
  });
  const service = await clinic.api.post('/me/provider/catalog', {
    name: 'Antenatal check',
    kind: 'service',
    price: '400',
  });
  const booking = await client.api.post('/bookings', {
    kind: 'appointment',
    providerId: clinic.provider.id,
    serviceId: service.id,
    slotStart: new Date(Math.ceil((Date.now() + hoursAhead * HOUR_MS) / SLOT_MS) * SLOT_MS),
  });
  await clinic.api.patch(`/bookings/${booking.id}/state`, { state: 'accepted' });
  return { client, clinic, booking };
}
