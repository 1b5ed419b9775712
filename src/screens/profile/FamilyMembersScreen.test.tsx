import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const renderFamily = () => renderApp({ user: buildUser('client'), route: ['FamilyMembers'] });

async function chooseMonth(name: string) {
  // The dropdown renders its list only after it has been measured.
  View.prototype.measureInWindow.mockImplementation(onMeasured => onMeasured(0, 0, 160, 50));
  fireEvent.press(screen.getByLabelText(/^Month:/));
  fireEvent.press(await screen.findByText(name));
}

it('sends an Ethiopian birth date as its Gregorian date', async () => {
  const { api } = await renderFamily();

  await pressButton('Add a family member');
  await fillField('Full name', ' Sifan Tesfaye ');
  await pressByRole('radio', 'Female');
  await pressByRole('radio', 'Ethiopian');
  await fillField('Day', '24');
  await chooseMonth('Tir');
  await fillField('Year', '2014');
  await pressButton('Save');

  expect(api.listRequests('POST /me/family-members')[0].body).toEqual({
    name: 'Sifan Tesfaye',
    sex: 'female',
    birthDate: '2022-02-01',
  });
});

it('refuses a day that the month does not have', async () => {
  const { api } = await renderFamily();

  await pressButton('Edit: Almaz Kebede');
  await fillField('Day', '30');
  await pressButton('Save');

  expect(await screen.findByText('This month has no such day')).toBeOnTheScreen();
  expect(api.listRequests('PATCH /me/family-members/{id}')).toEqual([]);
});

it('shows an edit in the list', async () => {
  await renderFamily();

  await pressButton('Edit: Almaz Kebede');
  await fillField('Full name', 'Almaz Alemu');
  await pressButton('Save');

  expect(await screen.findByText('Almaz Alemu')).toBeOnTheScreen();
});

it('keeps the form when saving fails offline', async () => {
  const { setNetworkMode } = await renderFamily();
  await pressButton('Edit: Almaz Kebede');
  await fillField('Full name', 'Almaz Alemu');

  await setNetworkMode('offline');
  await pressButton('Save');

  expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Almaz Alemu');
});

it('deletes a member after confirmation', async () => {
  const { api } = await renderFamily();

  await pressButton('Delete: Almaz Kebede');
  await pressButton('Delete');

  expect(api.state.familyMembers.map(member => member.name)).toEqual(['Naol Tesfaye']);
});

it('asks for a choice when the sex is missing', async () => {
  await renderFamily();
  await pressButton('Add a family member');

  await pressButton('Save');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});
