import { act } from '@testing-library/react-native';
import { buildUser } from '../dev/fake-api/fixtures/users';
import { renderApp } from './renderApp';

const waitUntilIdle = () => act(() => jest.advanceTimersByTimeAsync(5000));

function listRequestKeys(api) {
  return api.listRequests().map(({ route, id, query }) => JSON.stringify([route, id, query]));
}

it('sends no request twice at the first start', async () => {
  const { api } = await renderApp({ user: buildUser('client') });

  await waitUntilIdle();

  const requestKeys = listRequestKeys(api);
  expect(requestKeys).toEqual([...new Set(requestKeys)]);
});

it('sends no request twice at a start with a stored cache', async () => {
  const { api, restartApp } = await renderApp({ user: buildUser('client') });
  await waitUntilIdle();
  const earlierRequestCount = api.listRequests().length;

  await restartApp();
  await waitUntilIdle();

  const requestKeys = listRequestKeys(api).slice(earlierRequestCount);
  expect(requestKeys).toEqual([...new Set(requestKeys)]);
});

it.each(['GET /me', 'GET /bookings', 'GET /me/notifications', 'GET /me/favorites'])(
  'refetches the stored response of %s',
  async route => {
    const { api, restartApp } = await renderApp({ user: buildUser('client') });
    await waitUntilIdle();
    const earlierRequestCount = api.listRequests(route).length;

    await restartApp();
    await waitUntilIdle();

    expect(api.listRequests(route).length).toBeGreaterThan(earlierRequestCount);
  },
);
