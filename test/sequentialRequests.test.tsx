import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../dev/fake-api/fixtures/bookings';
import { buildUser } from '../dev/fake-api/fixtures/users';
import { renderApp } from './renderApp';

const cases = [
  { name: 'Home', apiRoute: 'GET /bookings' },
  {
    name: 'Search',
    apiRoute: 'GET /providers/search',
    route: ['Search', { category: 'doctor' }],
    expectedText: 'Dr. Selam Bekele',
  },
  {
    name: 'provider detail',
    apiRoute: 'GET /providers/{id}',
    route: ['ProviderDetail', { providerId: 'doctor' }],
  },
  {
    name: 'booking detail',
    apiRoute: 'GET /bookings/{id}',
    route: ['BookingDetail', { bookingId: 'appointment' }],
  },
  { name: 'the dashboard', apiRoute: 'GET /me/provider/dashboard', role: 'provider' },
];

it.each(cases)(
  '$name shows content when only $apiRoute answers',
  async ({ apiRoute, route, role = 'client', expectedText = 'Pediatric visit' }) => {
    function prepare(api) {
      api.state.bookings = [buildAppointment({ viewer: role })];
      for (const otherRoute of Object.keys(api.routes).filter(key => key !== apiRoute)) {
        api.routes[otherRoute] = () => new Promise(() => {});
      }
    }

    await renderApp({ user: buildUser(role), route, prepare });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
