import { screen } from '@testing-library/react-native';
import { buildDoctor } from '../../../dev/fake-api/fixtures/providers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { renderApp } from '../../../test/renderApp';

it("labels the average's stars with the displayed rating", async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['ProviderReviews', { providerId: 'doctor' }],
    prepare: api => (api.state.providers = [{ ...buildDoctor(), ratingAvg: 4.52 }]),
  });

  expect(await screen.findByRole('img', { name: '4.5 stars' })).toBeOnTheScreen();
});
