import type {
  AmbulanceAvailability,
  Ride,
  RideEstimate,
  RideInput,
} from '../../../src/services/api';
import { buildSearchingRide } from '../fixtures/rides';
import { getRecord, updateRecord } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export interface AmbulanceState {
  ambulanceAvailability: AmbulanceAvailability;
}

export function createAmbulanceState(): AmbulanceState {
  return {
    ambulanceAvailability: {
      items: [
        { providerId: 'fetan', name: 'Fetan Ambulance', distanceKm: 2.1 },
        { providerId: 'nagaa', name: 'Nagaa Emergency Care', distanceKm: 5.4 },
      ],
      hospitals: [
        { name: 'Entoto General Hospital', lat: 9.012, lng: 38.77, distanceKm: 4 },
        { name: 'Abyssinia Maternity Hospital', lat: 9.03, lng: 38.75, distanceKm: 7.1 },
      ],
    },
  };
}

export const rideRoutes: FakeRoutes = {
  'GET /ambulances/nearby': (_, state) => state.ambulanceAvailability,
  'POST /bookings/{id}/rides/preview': (): RideEstimate => ({ distanceKm: 4, fare: '110' }),
  'POST /bookings/{id}/rides': ({ id, body }: FakeRequest<RideInput>, state): Ride => {
    const ride = buildSearchingRide(body.purpose, { scheduledAt: body.scheduledAt });
    updateRecord(state.bookings, id, { ride });
    return ride;
  },
  'POST /bookings/{id}/retry': ({ id }, state) => {
    const purpose = getRecord(state.bookings, id).ride?.purpose ?? 'ambulance';
    return updateRecord(state.bookings, id, {
      ride: buildSearchingRide(purpose),
      allowedActions: ['cancel'],
    });
  },
  'POST /bookings/{id}/switch-to-pickup': ({ id }, state) =>
    updateRecord(state.bookings, id, {
      fulfilment: 'pickup',
      address: undefined,
      deliveryFare: undefined,
      total: getRecord(state.bookings, id).subtotal,
      allowedActions: ['cancel', 'message'],
    }),
};
