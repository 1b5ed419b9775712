import { screen, waitFor } from '@testing-library/react-native';
import { buildDoctor, buildService } from '../../../dev/fake-api/fixtures/providers';
import { buildClinic, buildHomeCare } from '../../../dev/fake-api/fixtures/schedules';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { toPage } from '../../../dev/fake-api/records';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';
import { addDays, getToday } from '../../utils/calendar';

const slotStart = getInstantOnDay(3, '10:00');
const chosenSlot = { scheduleId: 'schedule', slotStart };
const chosenServiceAndSlot = { ...chosenSlot, serviceId: 'visit' };

function renderForm(params = {}, provider = buildDoctor(), routes = {}) {
  return renderApp({
    user: buildUser('client'),
    route: ['BookAppointment', { providerId: provider.id, ...params }],
    prepare: api => {
      api.state.providers.unshift(provider);
      Object.assign(api.routes, routes);
    },
  });
}

async function expectStep(label: string) {
  expect(await screen.findByLabelText(new RegExp(`^Step . of 4: ${label}$`))).toBeOnTheScreen();
}

async function submitFromPatientStep() {
  await pressButton('Next');
  await pressButton('Request appointment');
}

function getLastInput(api) {
  return api.listRequests('POST /bookings').at(-1).body;
}

it('sends the chosen service, slot and notes with the price that it showed', async () => {
  const { api } = await renderForm();

  await pressByRole('radio', /Vaccination/);
  await pressByRole('radio', '09:30');
  await pressButton('Next');
  await fillField('Notes', 'Second dose');
  await submitFromPatientStep();

  expect(getLastInput(api)).toEqual({
    kind: 'appointment',
    providerId: 'doctor',
    serviceId: 'vaccination',
    expectedTotal: '350',
    scheduleId: 'schedule',
    slotStart: getInstantOnDay(1, '09:30'),
    fulfilment: 'visit',
    notes: 'Second dose',
    attachmentUrls: [],
  });
});

it('reaches success in three taps from a slot chip', async () => {
  await renderForm(chosenSlot);

  await pressByRole('radio', /Pediatric visit/);
  await submitFromPatientStep();

  await waitFor(() => expect(getCurrentRoute().name).toBe('BookingSuccess'));
});

it('shows the time of a slot chip while it asks for the service', async () => {
  await renderForm(chosenSlot);

  expect(await screen.findByText('Thu, 14 Jan · 10:00')).toBeOnTheScreen();
});

it('skips the Service step when it has one option', async () => {
  await renderForm({}, buildHomeCare());

  await expectStep('Time');
});

it('goes back one step, also to a skipped one', async () => {
  await renderForm(chosenServiceAndSlot);
  await expectStep('Patient');

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: '10:00' })).toBeChecked();
});

it('asks for a time before it continues', async () => {
  await renderForm({ serviceId: 'visit' });

  await pressButton('Next');

  expect(screen.getByText('Choose a time to continue')).toBeOnTheScreen();
});

it('asks for the schedule between the service and the time', async () => {
  await renderForm({}, buildClinic());

  await pressByRole('radio', /Vaccination/);
  await pressByRole('radio', 'Pediatrics');

  await expectStep('Time');
});

it('requests the slots of the chosen schedule', async () => {
  const { api } = await renderForm({}, buildClinic());

  await pressByRole('radio', /Vaccination/);
  await pressByRole('radio', 'Pediatrics');

  expect(api.listRequests('GET /providers/{id}/slots')[0].query.scheduleId).toBe('pediatrics');
});

it('marks the schedule that confirms instantly', async () => {
  await renderForm({}, buildClinic());

  await pressByRole('radio', /Vaccination/);

  expect(await screen.findByRole('radio', { name: 'Pediatrics' })).toHaveTextContent(
    /Instant confirmation/,
  );
});

it('drops the slot when the schedule changes', async () => {
  await renderForm(chosenServiceAndSlot, buildClinic());

  await pressButton('Doctor or department: General');
  await pressByRole('radio', 'Pediatrics');
  await pressButton('Next');

  await expectStep('Time');
});

it('finds a preselected service on a later catalog page', async () => {
  const provider = buildDoctor({ catalog: { items: [buildService()], nextCursor: 'next' } });

  await renderForm({ serviceId: 'x-ray' }, provider, {
    'GET /providers/{id}/catalog': () => toPage([buildService({ id: 'x-ray', name: 'X-ray' })]),
  });

  expect(await screen.findByText('X-ray · 30 min')).toBeOnTheScreen();
});

it('leads from a day without slots to the next free day', async () => {
  const { api } = await renderForm({ serviceId: 'visit' });
  await pressButton('Go to a date');
  await fillField('date picker', addDays(getToday(), 8));

  await pressButton(/^See /);
  await pressByRole('radio', '09:00');
  await pressButton('Next');
  await submitFromPatientStep();

  expect(getLastInput(api).slotStart).toBe(getInstantOnDay(9, '09:00'));
});

it('needs an address for a home visit', async () => {
  await renderForm(chosenSlot, buildHomeCare());

  await pressButton('Next');

  expect(screen.getByText('Give the home’s location and a landmark')).toBeOnTheScreen();
});

it('asks for the patient when the preselected family member is gone', async () => {
  await renderForm({ ...chosenServiceAndSlot, patientId: 'deleted-member' });

  await pressButton('Next');

  expect(screen.getByText('Choose the patient')).toBeOnTheScreen();
});

describe('after "Slot just taken"', () => {
  async function submitTakenSlot() {
    const { api } = await renderForm(chosenServiceAndSlot);
    await fillField('Notes', 'Fever since Monday');
    await pressButton('Back');
    await screen.findByRole('radio', { name: '10:00' });
    await pressButton('Next');
    api.state.freeSlots = api.state.freeSlots.filter(({ start }) => start !== slotStart);
    api.failOnce('POST /bookings', 409, 'slot_taken');
    await submitFromPatientStep();
    await screen.findByText('Slot just taken');
    return api;
  }

  it('no longer offers the slot', async () => {
    await submitTakenSlot();

    expect(await screen.findByRole('radio', { name: '10:30' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '10:00' })).toBeNull();
  });

  it('keeps the day and the other answers', async () => {
    const api = await submitTakenSlot();

    await pressByRole('radio', '10:30');
    await pressButton('Next');
    await submitFromPatientStep();

    expect(getLastInput(api)).toMatchObject({
      slotStart: getInstantOnDay(3, '10:30'),
      notes: 'Fever since Monday',
    });
  });
});

it('submits a changed price on the next confirmation', async () => {
  const { api } = await renderForm(chosenServiceAndSlot);
  api.failOnce('POST /bookings', 409, 'price_changed', { total: '750' });
  await submitFromPatientStep();
  await screen.findAllByText('ETB 750');

  await pressButton('Request appointment');

  expect(getLastInput(api).expectedTotal).toBe('750');
});

it('books on Retry after a server error', async () => {
  const { api } = await renderForm(chosenServiceAndSlot);
  api.failOnce('POST /bookings', 500, 'internal');
  await submitFromPatientStep();

  await pressButton('Retry');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

it('refuses a submit offline', async () => {
  const { setNetworkMode } = await renderForm(chosenServiceAndSlot);
  await expectStep('Patient');
  await setNetworkMode('offline');

  await submitFromPatientStep();

  expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
});

it('keeps the notes after a submit offline', async () => {
  const { setNetworkMode } = await renderForm(chosenServiceAndSlot);
  await fillField('Notes', 'Fever since Monday');
  await setNetworkMode('offline');

  await submitFromPatientStep();
  await screen.findByText('No connection; try again');

  expect(screen.getByText('Fever since Monday')).toBeOnTheScreen();
});

it('disables Next when no time is free', async () => {
  await renderForm({ serviceId: 'visit' }, buildDoctor(), {
    'GET /providers/{id}/slots': () => toPage([]),
  });

  await screen.findByText('Fully booked');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});
