import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFleetOwner } from '../../../dev/fake-api/fixtures/drivers';
import { getInstantFromNow } from '../../../dev/fake-api/fixtures/time';
import { pressButton, renderApp } from '../../../test/renderApp';

const user = buildFleetOwner();

it('confirms a join request', async () => {
  const { api } = await renderApp({ user });

  await pressButton('Confirm');

  await waitFor(() => expect(screen.queryByText('Wants to join')).toBeNull());
  expect(api.state.fleetDrivers[0].linkStatus).toBe('confirmed');
});

it('removes a driver after a confirmation', async () => {
  await renderApp({ user });

  await pressButton('Remove Liya Alemu');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Liya Alemu')).toBeNull());
});

it('loads the next page at the end of the list', async () => {
  await renderApp({
    user,
    prepare({ routes, state }) {
      routes['GET /me/provider/drivers'] = ({ query }) => ({
        items: query.cursor ? state.fleetDrivers.slice(2) : state.fleetDrivers.slice(0, 2),
        nextCursor: query.cursor ? null : 'next',
        counts: { onJob: 1, online: 1, offline: 1 },
      });
    },
  });

  fireEvent(await screen.findByText('Dawit Girma'), 'endReached');

  expect(await screen.findByText('Yonas Kebede')).toBeOnTheScreen();
});

it("moves the driver's marker with ride:updated", async () => {
  const { emitter } = await renderApp({ user });
  await pressButton('Follow ride');

  await emitter.emit('ride:updated', {
    rideId: 'ride',
    bookingId: 'order',
    state: 'picked_up',
    driverLat: 9.01,
    driverLng: 38.76,
    driverPositionAt: getInstantFromNow(0),
  });

  expect(screen.getByLabelText('pin: Dawit Girma')).toHaveAccessibilityValue({
    text: '9.01,38.76',
  });
});

it('says so when the followed ride ends', async () => {
  const { api, emitter } = await renderApp({ user });
  await pressButton('Follow ride');

  api.state.fleetDrivers.forEach(driver => delete driver.job);
  await emitter.emit('fleet:updated', { driverId: 'driver' });

  expect(await screen.findByText('This ride has ended')).toBeOnTheScreen();
});
