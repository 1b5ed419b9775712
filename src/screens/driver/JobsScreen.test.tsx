import { act, screen, waitFor } from '@testing-library/react-native';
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
  onlineDriver,
  unverifiedOperatorSetup,
} from '../../../dev/scenarios/driver';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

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
  it('goes online with the current position', async () => {
    const { api } = await renderApp({ user });

    await pressButton('Go online');

    expect(await screen.findByRole('switch', { name: 'You are online' })).toBeChecked();
    expect(api.listRequests('PUT /me/driver/presence')[0].body).toEqual({
      isOnline: true,
      ...fakePosition,
    });
  });

  it('stays offline and offers the settings when location is blocked', async () => {
    const { api } = await renderApp({ user, permissions: { location: 'blocked' } });

    await pressButton('Go online');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(api.state.presence.isOnline).toBe(false);
  });

  it('shows that offers have stopped after 90 s without a position', async () => {
    await renderApp(onlineDriver);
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

  it('keeps the step available when it cannot be sent', async () => {
    const { setNetworkMode } = await renderApp(createJobSetup(buildActiveJob()));
    await screen.findByRole('button', { name: 'Arrived' });
    await setNetworkMode('offline');

    await pressButton('Arrived');

    expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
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

it('shows a fare in the history only for delivered jobs', async () => {
  await renderApp({ user, route: ['DriverTabs', { screen: 'History' }] });

  expect(await screen.findByText('ETB 161')).toBeOnTheScreen();
  expect(screen.getByText('No fare')).toBeOnTheScreen();
});
