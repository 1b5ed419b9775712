import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressButton, renderApp } from '../../../test/renderApp';

it('leads from an empty list to the past bookings', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['MyReviews'],
    prepare: api => (api.state.reviews = []),
  });

  await pressButton('Open my bookings');

  expect(await screen.findByRole('tab', { name: 'Past' })).toBeSelected();
});
