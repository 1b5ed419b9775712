import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressButton, renderApp } from '../../../test/renderApp';

it('shows the empty state after the last favorite is removed', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['Favorites'],
    prepare(api) {
      api.state.favoriteProviderIds = ['doctor'];
    },
  });

  await pressButton('Remove from favorites');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});
