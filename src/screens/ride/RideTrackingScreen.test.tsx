import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildOrder, buildRide } from '../../../dev/fake-api/fixtures/bookings';
import {
  buildAmbulanceRequest,
  buildAssignedRide,
  buildFailedRide,
  buildSearchingRide,
} from '../../../dev/fake-api/fixtures/rides';
import { getInstantFromNow } from '../../../dev/fake-api/fixtures/time';
import { addRecord } from '../../../dev/fake-api/records';
import { cancelledAmbulance, createRideSetup, sellerDelivery } from '../../../dev/scenarios/ride';
import { getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';
import * as bookingHooks from '../../hooks/useBooking';
import * as bookingListHooks from '../../hooks/useBookingList';

const failedAmbulance = buildAmbulanceRequest({
  ride: buildFailedRide('ambulance'),
  allowedActions: ['retry_ride'],
});
const failedAtOperatorSetup = createRideSetup({ ...failedAmbulance, providerId: 'fetan' });

async function renderDelivery(setup = {}) {
  const app = await renderApp({
    ...createRideSetup(buildOrder({ state: 'in_progress', ride: buildRide() })),
    ...setup,
  });
  await screen.findByText('Dawit');
  return app;
}

async function emitPosition(emitter, driverDistanceKm) {
  await emitter.emit('ride:updated', {
    rideId: 'ride',
    bookingId: 'order',
    state: 'picked_up',
    driverLat: 8.99,
    driverLng: 38.82,
    driverPositionAt: getInstantFromNow(0.1),
    driverDistanceKm,
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it("shows the driver's new distance", async () => {
  const { emitter } = await renderDelivery();

  await emitPosition(emitter, 0.4);

  expect(screen.getByText('0.4 km away · updated just now')).toBeOnTheScreen();
});

it('renders no view but the tracking view for a position', async () => {
  const { emitter } = await renderDelivery();
  await emitPosition(emitter, 0.9);
  const hookSpies = [
    jest.spyOn(bookingHooks, 'useBooking'),
    jest.spyOn(bookingListHooks, 'useBookingList'),
  ];

  await emitPosition(emitter, 0.4);

  expect(hookSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

it('names the stops on a phone without a map', async () => {
  await renderDelivery({ hasMap: false });

  expect(screen.getByText('Gerji, behind the school')).toBeOnTheScreen();
});

it('shows the pickup and the destination on the map during the search', async () => {
  await renderApp(createRideSetup(buildAmbulanceRequest()));

  expect(await screen.findByLabelText('pin: Pickup')).toBeOnTheScreen();
  expect(screen.getByLabelText('pin: Destination')).toBeOnTheScreen();
});

it('leads from a delivered ride to its booking', async () => {
  await renderApp(
    createRideSetup(buildOrder({ state: 'completed', ride: buildRide({ state: 'delivered' }) })),
  );

  fireEvent.press(await screen.findByText('View details'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('BookingDetail'));
});

it('names the area of a pickup that has no address', async () => {
  const ride = buildSearchingRide('ambulance', {
    pickupText: '',
    pickupLat: 8.55,
    pickupLng: 39.27,
  });

  await renderApp(createRideSetup(buildAmbulanceRequest({ ride })));

  expect(await screen.findByText('Adama')).toBeOnTheScreen();
});

it('stops showing a ride whose booking is no longer accessible', async () => {
  const { api } = await renderDelivery();

  api.state.bookings = [];
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('This ride has ended')).toBeOnTheScreen();
});

it('says that the seller delivers an order whose ride has failed', async () => {
  await renderApp(createRideSetup(sellerDelivery));

  expect(await screen.findByText('The seller is delivering the order')).toBeOnTheScreen();
});

it('calls the seller who delivers the order', async () => {
  const { services } = await renderApp(createRideSetup(sellerDelivery));

  await pressButton('Call Abay Pharmacy');

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('+251116612345');
});

it('offers another driver once positions have stopped', async () => {
  const { api } = await renderDelivery();

  api.state.bookings[0].ride = buildRide({ allowedActions: ['replace_driver'] });
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Ask for another driver');

  expect(api.listRequests('PATCH /rides/{id}/state')[0].body).toEqual({ state: 'searching' });
});

it('stops offering another driver when a position arrives', async () => {
  const ride = buildRide({ allowedActions: ['replace_driver'] });
  const { emitter } = await renderApp(createRideSetup(buildOrder({ ride })));
  await screen.findByText('Ask for another driver');

  await emitPosition(emitter, 0.4);

  expect(screen.queryByText('Ask for another driver')).toBeNull();
});

it('shows a state change that it missed while positions keep arriving', async () => {
  const { api, emitter } = await renderApp(
    createRideSetup(buildOrder({ ride: buildRide({ state: 'arrived' }) })),
  );
  await screen.findByText('The driver is collecting the order');
  api.networkMode = 'error';
  api.state.bookings[0].ride = buildRide({ state: 'picked_up' });
  await emitPosition(emitter, 4);
  api.networkMode = 'online';

  for (const distanceKm of [3, 2]) {
    await emitPosition(emitter, distanceKm);
    await act(() => jest.advanceTimersByTimeAsync(15_000));
  }

  expect(screen.getByText('The order is on the way')).toBeOnTheScreen();
});

it('names the last completed step for a screen reader', async () => {
  await renderDelivery();

  expect(screen.getByLabelText('Step 3 of 4: Picked up')).toBeOnTheScreen();
});

it('calls the operator when no ambulance is found', async () => {
  const { services } = await renderApp(createRideSetup(failedAmbulance));

  await pressButton('Call Fetan Ambulance');

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('+251111234567');
});

it('says so when Retry finds no driver either', async () => {
  const { api } = await renderApp(createRideSetup(failedAmbulance));
  api.routes['POST /bookings/{id}/retry'] = () => failedAmbulance;

  await pressButton('Retry');

  expect(await screen.findByText('There is still no free driver')).toBeOnTheScreen();
});

it('follows the new booking when an expired request is retried', async () => {
  const { api } = await renderApp(createRideSetup(failedAmbulance));
  api.routes['POST /bookings/{id}/retry'] = () =>
    addRecord(api.state.bookings, buildAmbulanceRequest({ id: 'successor' }));

  await pressButton('Retry');

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ bookingId: 'successor' }));
});

it('shows the end of a search that no event reported', async () => {
  const { api } = await renderApp(createRideSetup(buildAmbulanceRequest()));
  await screen.findByText('Finding an ambulance');

  api.state.bookings = [failedAmbulance];
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('No ambulance is free nearby')).toBeOnTheScreen();
});

it('says why the search restarted after a withdrawal', async () => {
  const withdrawal = {
    state: 'requested',
    actor: 'driver',
    reasonCode: 'driver_withdrew',
    createdAt: getInstantFromNow(0),
  } as const;

  await renderApp(createRideSetup(buildAmbulanceRequest({ timeline: [withdrawal] })));

  expect(await screen.findByText(/The driver is no longer available/)).toBeOnTheScreen();
});

it('repeats a request that failed at one operator for all of them', async () => {
  const { api } = await renderApp(failedAtOperatorSetup);

  await pressButton('Ask all operators');

  await screen.findByText('Finding an ambulance');
  expect(api.listRequests('POST /bookings')[0].body).toEqual({
    kind: 'ambulance',
    ...failedAmbulance.ambulance,
  });
});

it('attributes a failure to the one operator that was asked', async () => {
  await renderApp(failedAtOperatorSetup);

  expect(await screen.findByText(/This operator has no free ambulance/)).toBeOnTheScreen();
});

it.each([
  ['Ask all operators', 'Retry'],
  ['Retry', 'Ask all operators'],
])('disables %s while %s is pending', async (disabledLabel, pressedLabel) => {
  const { api } = await renderApp(failedAtOperatorSetup);
  await screen.findByText('Ask all operators');
  api.networkMode = 'loading';

  await pressButton(pressedLabel);

  await waitFor(() => expect(screen.getByRole('button', { name: disabledLabel })).toBeDisabled());
});

it('offers a new request when an ended one cannot be retried', async () => {
  await renderApp(createRideSetup(cancelledAmbulance));

  await pressButton('Request an ambulance again');

  expect(getCurrentRoute().name).toBe('AmbulanceRequest');
});

it('shows a scheduled ride as searching once its search has started', async () => {
  const ride = buildSearchingRide('outbound', { scheduledAt: getInstantFromNow(15) });

  await renderApp(createRideSetup(buildAppointment({ ride })));

  expect(await screen.findByText('Finding a taxi')).toBeOnTheScreen();
});

it('offers a new ride after a taxi broke down', async () => {
  const ride = buildAssignedRide('outbound', { state: 'failed', failure: 'driver_reported' });
  await renderApp(createRideSetup(buildAppointment({ ride, allowedActions: ['request_ride'] })));

  await pressButton('Get a ride');

  expect(getCurrentRoute().name).toBe('RequestRide');
});

it('names the total without the fare before switching to pickup', async () => {
  await renderApp(
    createRideSetup(
      buildOrder({
        ride: buildFailedRide('delivery'),
        allowedActions: ['retry_ride', 'switch_to_pickup'],
      }),
    ),
  );

  await pressButton('Collect it myself');

  expect(screen.getByText(/The new total is ETB 200/)).toBeOnTheScreen();
});

it('cancels a passenger ride and not its booking', async () => {
  const { api } = await renderApp(
    createRideSetup(buildAppointment({ ride: buildAssignedRide('outbound') })),
  );

  await pressButton('Cancel ride');
  await pressButton('Cancel ride');

  expect(api.state.bookings[0]).toMatchObject({ state: 'accepted', ride: { state: 'cancelled' } });
});
