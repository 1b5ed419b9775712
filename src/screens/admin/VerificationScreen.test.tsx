import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const DECISION_ROUTE = 'PATCH /admin/providers/{id}/status';

const renderQueue = () => renderApp({ user: buildUser('admin') });

it('lowers the count after an approval', async () => {
  await renderQueue();

  await pressButton('Approve');

  expect(await screen.findByRole('tab', { name: 'Providers (1)' })).toBeOnTheScreen();
});

it('tells a screen reader whose application a button approves', async () => {
  await renderQueue();

  const buttons = await screen.findAllByRole('button', { name: 'Approve' });

  expect(buttons[0]).toHaveProp('accessibilityHint', 'Awash Laboratory');
});

it('rejects the submission on screen with a reason', async () => {
  const { api } = await renderQueue();

  await pressButton('Reject');
  await fillField('Reason', 'The stamp is missing');
  await pressButton('Reject');

  expect(api.listRequests(DECISION_ROUTE)[0].body).toEqual({
    status: 'rejected',
    reason: 'The stamp is missing',
    submittedAt: api.state.providerApplications[1].submittedAt,
  });
});

it('explains an application that changed meanwhile', async () => {
  const { api } = await renderQueue();
  api.failOnce(DECISION_ROUTE, 409, 'application_changed');

  await pressButton('Approve');

  expect(await screen.findByText(/changed or already decided/)).toBeOnTheScreen();
});

it('shows the new license after rejecting an outdated submission', async () => {
  const { api } = await renderQueue();
  await pressButton('Reject');
  await fillField('Reason', 'The stamp is missing');
  api.state.providerApplications[1].licenseNo = 'OXY-00999';
  api.failOnce(DECISION_ROUTE, 409, 'application_changed');

  await pressButton('Reject');

  expect(await screen.findByText('OXY-00999', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the empty state after the last driver is approved', async () => {
  await renderQueue();

  await pressByRole('tab', 'Drivers (1)');
  await pressButton('Approve');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});
