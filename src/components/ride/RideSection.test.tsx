import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildFailedRide } from '../../../dev/fake-api/fixtures/rides';
import { renderBookingDetail } from '../../../test/renderBookingDetail';

const ride = buildFailedRide('outbound');

it('shows the failed ride of an upcoming appointment', async () => {
  await renderBookingDetail(buildAppointment({ ride }));

  expect(screen.getByText('No taxi is free nearby')).toBeOnTheScreen();
});

it('hides the failed ride of a cancelled appointment', async () => {
  await renderBookingDetail(buildAppointment({ ride, state: 'cancelled', allowedActions: [] }));

  expect(screen.queryByText('No taxi is free nearby')).toBeNull();
});
