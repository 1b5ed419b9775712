import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const renderReports = () =>
  renderApp({ user: buildUser('admin'), route: ['AdminTabs', { screen: 'Reports' }] });

it('moves a closed report to the Closed tab', async () => {
  await renderReports();

  await pressButton('Close report');
  await pressByRole('tab', 'Closed');

  expect(await screen.findByText('Abay Pharmacy')).toBeOnTheScreen();
});

it('suspends the subject of a report', async () => {
  const { api } = await renderReports();

  await pressButton('Suspend');
  await pressByRole('radio', 'Overcharging');
  await pressButton('Suspend');

  expect(api.listRequests('PATCH /admin/users/{id}/status')).toMatchObject([
    { id: 'provider-user', body: { status: 'suspended', reason: 'Overcharging' } },
  ]);
});
