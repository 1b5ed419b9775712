import { screen } from '@testing-library/react-native';
import { buildAgency } from '../../../dev/fake-api/fixtures/tourism';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

async function chooseDate(label: RegExp, date: string) {
  await pressButton(label);
  await fillField('date picker', date);
}

async function renderFilledForm() {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['TourismRequest', { providerId: 'agency' }],
    prepare: api => api.state.providers.unshift(buildAgency()),
  });
  await pressByRole('radio', 'Knee replacement');
  await fillField('Destination facility', ' Lotus Hospital ');
  await chooseDate(/^Departure/, '2027-03-03');
  await chooseDate(/^Return/, '2027-03-17');
  await fillField('Travelers', '2');
  return app;
}

it('sends the request and shows the success screen', async () => {
  const { api } = await renderFilledForm();

  await pressButton('Send request');

  await screen.findByText('Request sent');
  expect(api.listRequests('POST /bookings')[0].body).toMatchObject({
    kind: 'tourism',
    providerId: 'agency',
    treatment: 'Knee replacement',
    destinationFacility: 'Lotus Hospital',
    travelStartDate: '2027-03-03',
    travelEndDate: '2027-03-17',
    partySize: 2,
  });
});

it('repeats a date error beside the submit button', async () => {
  await renderFilledForm();
  await chooseDate(/^Departure/, '2027-04-01');

  await pressButton('Send request');

  expect(await screen.findByText('Check your departure and return dates')).toBeOnTheScreen();
});

it('refuses a return before the departure', async () => {
  await renderFilledForm();

  await chooseDate(/^Departure/, '2027-04-01');
  await pressButton('Send request');

  expect(await screen.findByText('The return cannot be before the departure')).toBeOnTheScreen();
});

it('clears the return’s error when the departure is corrected', async () => {
  await renderFilledForm();
  await chooseDate(/^Departure/, '2027-04-01');
  await pressButton('Send request');
  await screen.findByText('The return cannot be before the departure');

  await chooseDate(/^Departure/, '2027-03-01');

  expect(screen.queryByText('The return cannot be before the departure')).not.toBeOnTheScreen();
});

it('names the limit of the party size', async () => {
  await renderFilledForm();

  await fillField('Travelers', '21');
  await pressButton('Send request');

  expect(await screen.findByText('The maximum is 20')).toBeOnTheScreen();
});

it('keeps the form when it is refused offline', async () => {
  const { setNetworkMode } = await renderFilledForm();
  await setNetworkMode('offline');

  await pressButton('Send request');

  await screen.findByText('No connection; try again');
  expect(screen.getByLabelText('Treatment')).toHaveDisplayValue('Knee replacement');
});

it('asks before discarding the form', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
