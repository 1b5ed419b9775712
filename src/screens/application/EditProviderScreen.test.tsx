import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  fillField,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

const renderEditor = () => renderApp({ user: buildUser('provider'), route: ['EditProvider'] });

it('saves the photo, description and specialties', async () => {
  const { api } = await renderEditor();
  await fillField('Description', 'Child health');
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await pressButton(/^Specialties/);
  await pressByRole('checkbox', 'Cardiology');
  await pressButton('Done');

  await pressButton('Save');

  expect(api.state.ownProvider).toMatchObject({
    description: 'Child health',
    specialties: ['pediatrics', 'cardiology'],
    photoUrl: expect.stringMatching(/^\/uploads\//),
  });
});

it('clears the fields that a new category does not have', async () => {
  const { api } = await renderEditor();
  await pressByRole('switch', 'Home service');
  await pressButton(/^Category/);
  await pressByRole('radio', /Taxi/);

  await pressButton('Save');
  await pressButton('Send for approval');

  expect(api.state.ownProvider).toMatchObject({ homeService: false, specialties: [] });
});

it('enlarges a new license photo before it is uploaded', async () => {
  await renderEditor();
  await pressButton('Change photo');
  await pressButton('Take a photo');
  await pressButton('Capture');

  await pressButton('License photo');

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'License photo' })).toBeOnTheScreen();
});

it('closes without a question after an ordinary edit', async () => {
  await renderEditor();
  await fillField('Business name', 'Dr. Selam');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Requests'));
});

it('does not save a new license number before the warning is confirmed', async () => {
  const { api } = await renderEditor();
  await fillField('License number', 'MD-999');

  await pressButton('Save');

  expect(api.listRequests('PUT /me/provider')).toEqual([]);
});

it('saves a new license number once the warning is confirmed', async () => {
  const { api } = await renderEditor();
  await fillField('License number', 'MD-999');
  await pressButton('Save');

  await pressButton('Send for approval');

  expect(api.state.ownProvider.licenseNo).toBe('MD-999');
});

it('keeps the typed text when saving fails offline', async () => {
  const { setNetworkMode } = await renderEditor();
  await fillField('Description', 'Child health');
  await setNetworkMode('offline');

  await pressButton('Save');

  await screen.findByText('No connection; try again');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Child health');
});

it('replaces cached values with those of a newer response', async () => {
  const { api } = await renderEditor();
  await screen.findByLabelText('City');
  await pressButton('Back');
  api.state.ownProvider.city = 'Adama';

  await navigateTo('EditProvider');

  expect(await screen.findByDisplayValue('Adama')).toBeVisible();
});

it('keeps a chosen license photo when a newer response arrives', async () => {
  const { api, setNetworkMode } = await renderEditor();
  await pressButton('Change photo');
  await pressButton('Choose from gallery');
  await setNetworkMode('offline');
  api.state.ownProvider.city = 'Adama';
  await setNetworkMode('online');
  await screen.findByDisplayValue('Adama');

  await pressButton('Save');
  await pressButton('Send for approval');

  expect(api.listRequests('POST /uploads')).toHaveLength(1);
});
