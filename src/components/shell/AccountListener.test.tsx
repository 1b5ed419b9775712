import { waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { renderApp } from '../../../test/renderApp';

it('gives the crash reporter only the id and the role', async () => {
  const { services } = await renderApp({ user: buildUser('client') });

  expect(services.crashReporter.setUser.mock.calls).toEqual([
    [{ id: 'client-user', role: 'client' }],
  ]);
});

it("saves the device's language over an older profile value", async () => {
  const { api } = await renderApp({
    user: buildUser('client', { language: 'en' }),
    storedState: { preferences: { language: 'om' } },
  });

  await waitFor(() => expect(api.state.user.language).toBe('om'));
});
