import { createVerifiedProvider, registerAccount } from './accounts';

const SLOT_MS = 30 * 60_000;
const HOUR_MS = 60 * 60_000;

interface AppointmentRequest {
  serviceName: string;
  hoursAhead: number;
  patientId?: string;
}

/** Adds a service to owner's provider, and has client request it in the first slot after hoursAhead. */
export async function requestAppointment(
  client,
  owner,
  { serviceName, hoursAhead, patientId }: AppointmentRequest,
) {
  const service = await owner.api.post('/me/provider/catalog', {
    name: serviceName,
    kind: 'service',
    price: '400',
  });
  return client.api.post('/bookings', {
    kind: 'appointment',
    providerId: owner.provider.id,
    serviceId: service.id,
    patientId,
    slotStart: new Date(Math.ceil((Date.now() + hoursAhead * HOUR_MS) / SLOT_MS) * SLOT_MS),
  });
}

/** Creates a client, a clinic and their accepted appointment in the first slot after hoursAhead. */
export async function createAcceptedAppointment(position, hoursAhead: number) {
  const client = await registerAccount();
  const clinic = await createVerifiedProvider({
    ...position,
    category: 'clinic',
    name: 'Sheger Clinic',
  });
  const booking = await requestAppointment(client, clinic, {
    serviceName: 'Antenatal check',
    hoursAhead,
  });
  await clinic.api.patch(`/bookings/${booking.id}/state`, { state: 'accepted' });
  return { client, clinic, booking };
}
