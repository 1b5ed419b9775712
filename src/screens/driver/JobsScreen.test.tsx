import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import {
  buildActiveJob,
  buildAmbulanceJob,
  buildOffer,
} from '../../../dev/fake-api/fixtures/drivers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  createJobSetup,
  createOfferSetup,
  onlineDriverSetup,
  unverifiedOperatorSetup,
} from '../../../dev/scenarios/driver';
import type { AppSetup } from '../../../dev/scenarios/types';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const PRESENCE_ROUTE = 'PUT /me/driver/presence';
const STEP_ROUTE = 'PATCH /rides/{id}/state';
const user = buildUser('driver');

const listSentSteps = api => api.listRequests(STEP_ROUTE).map(request => request.body);

it('tells an ambulance driver that an unverified operator gets no calls', async () => {
  await renderApp(unverifiedOperatorSetup);

  expect(
    await screen.findByText(/no calls while Fetan Ambulance is not verified/),
  ).toBeOnTheScreen();
});

it("shows an idle driver's last fare after a restart without a connection", async () => {
  const { setNetworkMode, restartApp } = await renderApp({ user });
  await screen.findByText('Last fare');
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  await setNetworkMode('offline');

  await restartApp();

  await screen.findByText(/as soon as you are connected/);
  expect(screen.getByText('Last fare')).toBeOnTheScreen();
});

describe('online switch', () => {
  it('is on after Go online', async () => {
    await renderApp({ user });

    await pressButton('Go online');

    expect(await screen.findByRole('switch', { name: 'You are online' })).toBeChecked();
  });

  it('goes online with the current position', async () => {
    const { api } = await renderApp({ user });

    await pressButton('Go online');

    expect(api.listRequests(PRESENCE_ROUTE)[0].body).toEqual({ isOnline: true, ...fakePosition });
  });

  it('announces the result of Go online', async () => {
    await renderApp({ user });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Go online');

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Waiting for a job'));
  });

  it('stays offline when location is blocked', async () => {
    const { api } = await renderApp({ user, permissions: { location: 'blocked' } });

    await pressButton('Go online');

    expect(api.state.presence.isOnline).toBe(false);
  });

  it('offers the settings when location is blocked', async () => {
    await renderApp({ user, permissions: { location: 'blocked' } });

    await pressButton('Go online');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reports that the phone finds no position', async () => {
    const { services } = await renderApp({ user });
    services.location.getCurrentPosition = () => Promise.reject(new Error('timeout'));

    await pressButton('Go online');

    expect(await screen.findByText(/cannot find its position/)).toBeOnTheScreen();
  });

  it('reports no missing position once a denied permission is granted', async () => {
    const setup: AppSetup = { user, permissions: { location: 'denied' } };
    await renderApp(setup);
    await pressButton('Go online');
    await screen.findByRole('button', { name: 'Allow' });

    setup.permissions.location = 'granted';
    await pressButton('Allow');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull());

    expect(screen.queryByText(/cannot find its position/)).toBeNull();
  });

  it('goes offline on Retry after a server error', async () => {
    const { api } = await renderApp(onlineDriverSetup);
    await screen.findByLabelText('pin: Your position');
    api.failOnce(PRESENCE_ROUTE, 503, 'internal');
    await pressByRole('switch', 'You are online');

    await pressButton('Retry');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });

  it('shows its error while the jobs cannot load either', async () => {
    const { emitter, setNetworkMode } = await renderApp(onlineDriverSetup);
    await screen.findByText('Waiting for a job');
    await setNetworkMode('offline');
    await emitter.emit('job:updated', { rideId: 'ride' });
    await screen.findByText(/as soon as you are connected/);

    await pressByRole('switch', 'You are online');

    expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
  });

  it('removes its error when an offer arrives', async () => {
    const { api, emitter } = await renderApp(onlineDriverSetup);
    await screen.findByLabelText('pin: Your position');
    api.failOnce(PRESENCE_ROUTE, 503, 'internal');
    await pressByRole('switch', 'You are online');
    await screen.findByRole('button', { name: 'Retry' });
    const offer = buildOffer();

    api.state.offers = [offer];
    await emitter.emit('job:offered', { rideId: offer.rideId, expiresAt: offer.expiresAt });
    await screen.findByText('New delivery · 4 km');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull());
  });

  describe('after a lost response', () => {
    async function goOnlineWithLostResponse() {
      const { api } = await renderApp({ user });
      await screen.findByText('Ready to drive?');
      onlineDriverSetup.prepare(api);
      api.failOnce(PRESENCE_ROUTE, 504, 'internal');
      await pressButton('Go online');
    }

    it('shows the state that the server stored', async () => {
      await goOnlineWithLostResponse();

      expect(await screen.findByRole('switch', { name: 'You are online' })).toBeChecked();
    });

    it('removes the error', async () => {
      await goOnlineWithLostResponse();
      await screen.findByText('Waiting for a job');

      await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    });
  });

  it('shows that offers have stopped after 90 s without a position', async () => {
    await renderApp(onlineDriverSetup);
    await screen.findByLabelText('pin: Your position');

    await act(() => jest.advanceTimersByTimeAsync(91_000));

    expect(screen.getByText('You no longer count as online')).toBeOnTheScreen();
  });
});

describe('offer', () => {
  it("counts down from the server's clock, not the phone's", async () => {
    await renderApp({
      user,
      prepare(api) {
        api.routes['GET /me/driver/offers'] = () => ({
          items: [buildOffer({ expiresAt: '2020-01-01T10:00:30Z' })],
          serverTime: '2020-01-01T10:00:00Z',
        });
      },
    });

    expect(await screen.findByLabelText('30 s left to answer')).toBeOnTheScreen();
  });

  it('disappears at its deadline without an event', async () => {
    await renderApp(createOfferSetup());
    await screen.findByText('New delivery · 4 km');

    await act(() => jest.advanceTimersByTimeAsync(48_000));

    expect(screen.queryByText('New delivery · 4 km')).toBeNull();
  });

  it('shows the address after Accept', async () => {
    await renderApp(createOfferSetup());

    await pressButton('Accept');

    expect(await screen.findByText('Gerji, behind the school')).toBeOnTheScreen();
  });

  it('returns to waiting after Decline', async () => {
    await renderApp(createOfferSetup());

    await pressButton('Decline');

    expect(await screen.findByText('Waiting for a job')).toBeOnTheScreen();
  });

  it('says why it is gone when Accept comes too late', async () => {
    const { api } = await renderApp(createOfferSetup());
    await screen.findByText('New delivery · 4 km');
    api.failOnce(STEP_ROUTE, 409, 'offer_expired');
    api.state.offers = [];

    await pressButton('Accept');

    await screen.findByText('Waiting for a job');
    expect(screen.getByText('This offer is no longer open')).toBeOnTheScreen();
  });
});

describe('active job', () => {
  it('sends each step in order', async () => {
    const { api } = await renderApp(createJobSetup(buildActiveJob()));

    for (const label of ['Arrived', 'Picked up', 'Delivered', 'Finish job']) {
      await pressButton(label);
    }

    await screen.findByText('Waiting for a job');
    expect(listSentSteps(api).map(step => step.state)).toEqual([
      'arrived',
      'picked_up',
      'delivered',
    ]);
  });

  async function pressArrivedOffline() {
    const { setNetworkMode } = await renderApp(createJobSetup(buildActiveJob()));
    await screen.findByRole('button', { name: 'Arrived' });
    await setNetworkMode('offline');
    await pressButton('Arrived');
  }

  it('says why a step cannot be sent', async () => {
    await pressArrivedOffline();

    expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
  });

  it('keeps the step available when it cannot be sent', async () => {
    await pressArrivedOffline();
    await screen.findByRole('alert');

    expect(screen.getByRole('button', { name: 'Arrived' })).toBeEnabled();
  });

  it('stays readable after a restart without a connection', async () => {
    const { setNetworkMode, restartApp } = await renderApp(createJobSetup(buildActiveJob()));
    await screen.findByText('Gerji, behind the school');
    await act(() => jest.advanceTimersByTimeAsync(2_000));
    await setNetworkMode('offline');

    await restartApp();

    expect(await screen.findByText('Gerji, behind the school')).toBeOnTheScreen();
  });

  it('opens the drop-off in the maps app after the pickup', async () => {
    const { services } = await renderApp(createJobSetup(buildActiveJob({ state: 'picked_up' })));

    await pressButton('Open in maps');

    expect(services.externalApps.openMap).toHaveBeenCalledWith({ lat: 8.975, lng: 38.82 });
  });

  it('calls the contact', async () => {
    const { services } = await renderApp(createJobSetup(buildAmbulanceJob()));

    await pressButton('Call Hana Tesfaye');

    expect(services.externalApps.callPhone).toHaveBeenCalledWith('+251922334455');
  });

  it('says to call first when the pickup is approximate', async () => {
    await renderApp(createJobSetup(buildAmbulanceJob()));

    expect(await screen.findByText('The pin is approximate: call first')).toBeOnTheScreen();
  });

  it('withdraws after a confirmation', async () => {
    const { api } = await renderApp(createJobSetup(buildActiveJob()));

    await pressButton('Withdraw');
    await pressButton('Withdraw');

    await waitFor(() => expect(listSentSteps(api)).toEqual([{ state: 'searching' }]));
  });

  it('reports a failure with its reason', async () => {
    const { api } = await renderApp(createJobSetup(buildActiveJob({ state: 'picked_up' })));

    await pressButton('Report a failure');
    await pressByRole('radio', 'Road closed');
    await pressButton('End the job');

    await waitFor(() =>
      expect(listSentSteps(api)).toEqual([{ state: 'failed', reason: 'Road closed' }]),
    );
  });
});
