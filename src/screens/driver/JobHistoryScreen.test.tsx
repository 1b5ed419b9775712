import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { renderApp } from '../../../test/renderApp';

it('shows a fare only for delivered jobs', async () => {
  await renderApp({ user: buildUser('driver'), route: ['DriverTabs', { screen: 'History' }] });

  expect(await screen.findByText('ETB 161')).toBeOnTheScreen();
  expect(screen.getByText('No fare')).toBeOnTheScreen();
});
