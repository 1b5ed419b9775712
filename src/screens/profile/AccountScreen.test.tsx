import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';

const renderAccount = () => renderApp({ user: buildUser('client'), route: ['Account'] });

async function submitDeletion() {
  await pressButton('Delete account');
  await fillField('Current password', 'correct horse');
  await pressButton('Delete my account');
}

it('shows a changed name', async () => {
  await renderAccount();

  await pressButton(/Full name/);
  await fillField('Full name', 'Hana Alemu');
  await pressButton('Save');

  expect(await screen.findByText('Hana Alemu')).toBeOnTheScreen();
});

it('changes the email once its code is entered', async () => {
  await renderAccount();

  await pressButton(/Email/);
  await fillField('New email', 'hana@example.org');
  await fillField('Current password', 'correct horse');
  await pressButton('Send code');
  await fillField('Verification code', '123456');

  expect(await screen.findByText('hana@example.org')).toBeOnTheScreen();
});

it('sends the current password with the new one', async () => {
  const { api } = await renderAccount();

  await pressButton('Change password');
  await fillField('Current password', 'correct horse');
  await fillField('New password', 'battery staple');
  await pressButton('Save');

  expect(api.listRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'correct horse',
    newPassword: 'battery staple',
  });
});

it('signs out after the account is deleted', async () => {
  await renderAccount();

  await submitDeletion();
  await pressButton('Delete');

  expect(getCurrentRoute().name).toBe('Welcome');
});

it('keeps the account when the confirmation is cancelled', async () => {
  const { api } = await renderAccount();

  await submitDeletion();
  await pressButton('Cancel');

  expect(api.listRequests('POST /me/deletion')).toEqual([]);
});

it('says why a deletion was refused', async () => {
  const { api } = await renderAccount();
  api.failOnce('POST /me/deletion', 409, 'last_admin');

  await submitDeletion();
  await pressButton('Delete');

  expect(await screen.findByText(/needs one active administrator/)).toBeOnTheScreen();
});
