import { screen } from '@testing-library/react-native';
import { buildDoctor, buildService } from '../../../dev/fake-api/fixtures/providers';
import { buildClinicSchedules } from '../../../dev/fake-api/fixtures/schedules';
import { getInstantFromNow } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { toPage } from '../../../dev/fake-api/records';
import { getCurrentRoute, navigateTo, pressButton, renderApp } from '../../../test/renderApp';

function renderDetail(overrides = {}, user = buildUser('client')) {
  return renderApp({
    user,
    route: ['ProviderDetail', { providerId: 'doctor' }],
    prepare(api) {
      api.state.providers[0] = buildDoctor(overrides);
    },
  });
}

it.each([
  ['doctor', 'appointment', 'Book appointment', 'BookAppointment'],
  ['pharmacy', 'order', 'Order drugs', 'ProviderCatalog'],
  ['oxygen_plant', 'order', 'Reserve', 'ProviderCatalog'],
  ['ambulance', 'ambulance', 'Request an ambulance', 'AmbulanceRequest'],
  ['tourism', 'tourism', 'Request a quote', 'TourismRequest'],
])(
  'opens the booking flow of the category %s',
  async (category, bookingKind, label, expectedRoute) => {
    await renderDetail({ category, bookingKind });

    await pressButton(label);

    expect(getCurrentRoute()).toMatchObject({
      name: expectedRoute,
      params: { providerId: 'doctor' },
    });
  },
);

it("lists the client's bookings for a ride from a taxi fleet", async () => {
  await renderDetail({ category: 'taxi', bookingKind: undefined });

  await pressButton('Get a ride');

  expect(getCurrentRoute().name).toBe('ChooseRideBooking');
});

it("offers no way to book the user's own business", async () => {
  await renderDetail({}, buildUser('provider'));
  await screen.findByText('This is how clients see your business.');

  expect(screen.queryByRole('button', { name: /Book appointment|09:30|Vaccination/ })).toBeNull();
});

it('omits an open state whose end has passed', async () => {
  await renderDetail({ openState: { isOpen: true, changesAt: getInstantFromNow(-1) } });
  await screen.findByText('Dr. Selam Bekele');

  expect(screen.queryByText(/Open until/)).toBeNull();
});

it('names the hours of the default schedule beside those of another', async () => {
  await renderDetail({ schedules: buildClinicSchedules() });

  expect(await screen.findByText('General')).toBeOnTheScreen();
});

it('calls the provider', async () => {
  const { services } = await renderDetail();

  await pressButton('Call');

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('+251116612345');
});

it('shows services beyond the first five on request', async () => {
  const services = [1, 2, 3, 4, 5, 6].map(number =>
    buildService({ id: `test-${number}`, name: `Test ${number}` }),
  );
  await renderDetail({ catalog: toPage(services) });

  await pressButton('Show more services');

  expect(screen.getByText('Test 6')).toBeOnTheScreen();
});

it('adds the provider to Favorites', async () => {
  await renderDetail();

  await pressButton('Add to favorites');
  await navigateTo('Favorites');

  expect(await screen.findByText('Dr. Selam Bekele')).toBeOnTheScreen();
});

it('reports a favorite that could not be saved', async () => {
  const { api } = await renderDetail();
  api.failOnce('PUT /me/favorites/{id}', 409, 'too_many_favorites', { limit: 100 });

  await pressButton('Add to favorites');

  expect(
    await screen.findByText('You can keep 100 favorites. Remove one first.'),
  ).toBeOnTheScreen();
});
