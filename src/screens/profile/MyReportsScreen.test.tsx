import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const renderReports = () => renderApp({ user: buildUser('client'), route: ['MyReports'] });

it('shows an edited report', async () => {
  await renderReports();

  await pressButton('Edit: Abay Pharmacy');
  await fillField('What happened?', 'The drug had expired');
  await pressButton('Send report');

  expect(await screen.findByText('The drug had expired')).toBeOnTheScreen();
});

it('deletes a report after confirmation', async () => {
  const { api } = await renderReports();

  await pressButton('Delete: Abay Pharmacy');
  await pressButton('Delete');

  expect(api.state.reports.map(report => report.id)).toEqual(['closed-report']);
});
