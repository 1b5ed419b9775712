import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const renderMyReviews = () => renderApp({ user: buildUser('client'), route: ['MyReviews'] });

it('leads from an empty list to the past bookings', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['MyReviews'],
    prepare: api => (api.state.reviews = []),
  });

  await pressButton('Open my bookings');

  expect(await screen.findByRole('tab', { name: 'Past' })).toBeSelected();
});

it('shows the edited text when the refetch fails', async () => {
  const { api } = await renderMyReviews();
  await pressButton('Edit: Dr. Selam Bekele');
  await fillField('Comment', 'On time');
  api.failOnce('GET /me/reviews', 500, 'internal');

  await pressButton('Save');

  await screen.findByText(/Could not update/);
  expect(screen.getByText('On time')).toBeOnTheScreen();
});

it('removes a deleted review when the refetch fails', async () => {
  const { api } = await renderMyReviews();
  await pressButton('Delete: Dr. Selam Bekele');
  api.failOnce('GET /me/reviews', 500, 'internal');

  await pressButton('Delete');

  await screen.findByText(/Could not update/);
  expect(screen.queryByText('Dr. Selam Bekele')).toBeNull();
});
