import { act, screen } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildAppointment, buildOrder } from '../../../dev/fake-api/fixtures/bookings';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';

function renderHome(state = {}) {
  return renderApp({ user: buildUser('client'), prepare: api => Object.assign(api.state, state) });
}

it("names the device's area", async () => {
  await renderHome();

  expect(await screen.findByText('Bole, Addis Ababa')).toBeOnTheScreen();
});

it('replaces the origin with a chosen area', async () => {
  await renderHome();

  await pressButton(/Search near/);
  await pressButton(/Choose an area/);
  await pressButton('Hawassa');

  expect(screen.getByLabelText('Search near: Hawassa')).toBeOnTheScreen();
});

it('keeps the area list open when an earlier position request resolves', async () => {
  const { services } = await renderHome();
  await pressButton(/Search near/);
  let resolvePosition;
  services.location.getCurrentPosition = () => new Promise(resolve => (resolvePosition = resolve));
  await pressButton(/Current location/);
  await pressButton(/Choose an area/);

  await act(async () => resolvePosition(fakePosition));

  expect(screen.getByLabelText('City or sub-city')).toBeOnTheScreen();
});

it('opens Search with a category from behind More', async () => {
  await renderHome();

  await pressButton('More');
  await pressButton('Drug wholesalers');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: { category: 'pharma_wholesaler' },
  });
});

it('says that there is no upcoming booking', async () => {
  await renderHome({ bookings: [] });

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

it('shows an order that is ready for pickup', async () => {
  await renderHome({ bookings: [buildOrder({ state: 'in_progress', fulfilment: 'pickup' })] });

  expect(await screen.findByText('Ready for pickup')).toBeOnTheScreen();
});

it('omits a visit of an earlier day that the provider has not closed', async () => {
  await renderHome({ bookings: [buildAppointment({ slotStart: getInstantOnDay(-1, '10:00') })] });

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

it('offers the emergency call when offline', async () => {
  const { setNetworkMode } = await renderHome();

  await setNetworkMode('offline');

  expect(screen.getByRole('button', { name: 'Emergency call' })).toBeOnTheScreen();
});

it('repeats a completed visit with its service and patient', async () => {
  const visit = buildAppointment({ state: 'completed', serviceId: 'visit', patientId: 'naol' });
  await renderHome({ bookings: [visit] });

  await pressButton(/Dr. Selam Bekele/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookAppointment',
    params: { providerId: 'doctor', serviceId: 'visit', patientId: 'naol' },
  });
});

it('offers no repeat of a visit to a deleted provider', async () => {
  const visit = buildAppointment({ state: 'completed' });
  await renderHome({ bookings: [{ ...visit, provider: { ...visit.provider, phone: '' } }] });
  await screen.findByText('No upcoming bookings');

  expect(screen.queryByText('Book again')).toBeNull();
});
