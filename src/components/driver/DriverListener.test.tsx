import { act, screen, waitFor } from '@testing-library/react-native';
import { buildActiveJob, buildOffer } from '../../../dev/fake-api/fixtures/drivers';
import { getInstantFromNow } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { createJobSetup, createOfferSetup, onlineDriverSetup } from '../../../dev/scenarios/driver';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const PRESENCE_ROUTE = 'PUT /me/driver/presence';
const offeredEvent = { rideId: 'ride', expiresAt: buildOffer().expiresAt };

/** Goes online on a phone whose location service reports every second. */
async function goOnlineWithLocationUpdates() {
  const app = await renderApp({ user: buildUser('driver') });
  app.services.location.watchPosition = jest.fn(onPosition => {
    const timer = setInterval(() => onPosition({ lat: 9, lng: 38.8 }), 1_000);
    return () => clearInterval(timer);
  });
  await pressButton('Go online');
  await waitFor(() => expect(app.services.location.watchPosition).toHaveBeenCalled());
  return app;
}

async function countReportsIn40Seconds(api) {
  const initialCount = api.listRequests(PRESENCE_ROUTE).length;
  await act(() => jest.advanceTimersByTimeAsync(40_000));
  return api.listRequests(PRESENCE_ROUTE).length - initialCount;
}

describe('positions', () => {
  it('reports every 20 s while waiting', async () => {
    const { api } = await goOnlineWithLocationUpdates();

    expect(await countReportsIn40Seconds(api)).toBe(2);
  });

  it('reports every 4 s during a job', async () => {
    const { api, emitter } = await goOnlineWithLocationUpdates();
    api.state.activeJobs = [buildActiveJob()];
    await emitter.emit('job:updated', { rideId: 'ride' });
    await screen.findByRole('button', { name: 'Arrived' });

    expect(await countReportsIn40Seconds(api)).toBe(10);
  });

  it('stays offline when a position reaches the server after the switch', async () => {
    const { api } = await renderApp(onlineDriverSetup);
    await waitFor(() => expect(api.listRequests(PRESENCE_ROUTE)).toHaveLength(1));
    await pressByRole('switch', 'You are online');

    api.routes[PRESENCE_ROUTE](api.listRequests(PRESENCE_ROUTE)[0], api.state);

    expect(api.state.presence.isOnline).toBe(false);
  });

  it("stays offline when an earlier position's response arrives after the switch", async () => {
    const { api } = await goOnlineWithLocationUpdates();
    const handler = api.routes[PRESENCE_ROUTE];
    api.routes[PRESENCE_ROUTE] = (request, state) => {
      const response = handler(request, state);
      const delayMs = request.body.isPositionOnly ? 5_000 : 0;
      return new Promise(resolve => setTimeout(() => resolve(response), delayMs));
    };
    await act(() => jest.advanceTimersByTimeAsync(2_000));

    await pressByRole('switch', 'You are online');
    await act(() => jest.advanceTimersByTimeAsync(6_000));

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

describe('foreground service', () => {
  it('starts at launch when the server still has the switch on', async () => {
    const { services } = await renderApp(onlineDriverSetup);

    await waitFor(() =>
      expect(services.foregroundService.start).toHaveBeenCalledWith(
        expect.objectContaining({ kind: 'location' }),
      ),
    );
  });

  it.each([
    ['stops when the driver goes offline', onlineDriverSetup, 1],
    [
      'keeps running when the driver goes offline during a job',
      createJobSetup(buildActiveJob()),
      0,
    ],
  ])('%s', async (_name, setup, expectedStopCount) => {
    const { services } = await renderApp(setup);

    await pressByRole('switch', 'You are online');
    await screen.findByText('You are offline');

    expect(services.foregroundService.stop).toHaveBeenCalledTimes(expectedStopCount);
  });
});

describe('unreachable warning', () => {
  it('is scheduled for when the last position becomes too old', async () => {
    const { services } = await renderApp(onlineDriverSetup);
    await screen.findByText('You are online');

    const { timestamp } = services.notifications.scheduled.get('driver-unreachable');

    expect(Math.abs(timestamp - Date.parse(getInstantFromNow(1.5)))).toBeLessThan(1_000);
  });

  it('is cancelled when the driver goes offline', async () => {
    const { services } = await renderApp(onlineDriverSetup);

    await pressByRole('switch', 'You are online');

    await waitFor(() => expect(services.notifications.scheduled.size).toBe(0));
  });
});

describe('offer alert', () => {
  const listChannels = services =>
    [...services.notifications.shown.values()].map(({ channel }) => channel);

  it('rings on job:offered before the offer has loaded', async () => {
    const { api, emitter, services } = await renderApp(onlineDriverSetup);
    await screen.findByText('Waiting for a job');
    api.networkMode = 'loading';

    await emitter.emit('job:offered', offeredEvent);

    expect(listChannels(services)).toEqual(['urgent']);
  });

  it('rings for an offer that a request finds', async () => {
    const { services } = await renderApp(createOfferSetup());

    await waitFor(() => expect(listChannels(services)).toEqual(['urgent']));
  });

  it('stops ringing when the offer ends', async () => {
    const { api, emitter, services } = await renderApp(createOfferSetup());
    await waitFor(() => expect(listChannels(services)).toEqual(['urgent']));

    api.state.offers = [];
    await emitter.emit('job:updated', { rideId: 'ride' });

    await waitFor(() => expect(listChannels(services)).toEqual([]));
  });

  it('brings the Jobs tab forward from another screen', async () => {
    const { api, emitter } = await renderApp({ ...onlineDriverSetup, route: ['FleetLink'] });
    await screen.findByText('You drive on your own');
    api.state.offers = [buildOffer()];

    await emitter.emit('job:offered', offeredEvent);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Jobs'));
  });
});
