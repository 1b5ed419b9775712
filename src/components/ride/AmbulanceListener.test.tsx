import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAmbulanceRequest } from '../../../dev/fake-api/fixtures/rides';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { renderApp } from '../../../test/renderApp';

/** Starts a search whose booking the server lists in every tab until the test empties `page.items`. */
async function startAmbulanceSearch() {
  const app = await renderApp({ user: buildUser('client') });
  const requestPermission = jest.spyOn(app.services.permissions, 'request');
  const page = { items: [buildAmbulanceRequest()] };
  app.api.routes['GET /bookings'] = () => page;
  await screen.findByText('Request an ambulance');
  await app.emitter.emit('booking:updated', { bookingId: 'ambulance', state: 'requested' });
  await screen.findByText('Finding an ambulance');
  return { ...app, page, requestPermission };
}

it('keeps the connection while the client waits for an ambulance', async () => {
  const { services } = await startAmbulanceSearch();

  expect(services.foregroundService.start).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'connection' }),
  );
});

it('asks for the notification permission when the search starts', async () => {
  const { requestPermission } = await startAmbulanceSearch();

  await waitFor(() => expect(requestPermission).toHaveBeenCalledWith('notifications'));
});

it('stops the service after an ending that no event reported', async () => {
  const { services, page } = await startAmbulanceSearch();

  page.items = [];
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await waitFor(() => expect(services.foregroundService.stop).toHaveBeenCalled());
});
