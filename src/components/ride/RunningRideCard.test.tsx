import { screen } from '@testing-library/react-native';
import { buildAmbulanceRequest, buildFailedRide } from '../../../dev/fake-api/fixtures/rides';
import { createRideSetup } from '../../../dev/scenarios/ride';
import { renderApp } from '../../../test/renderApp';

it.each(['requested', 'cancelled'] as const)(
  'shows one card on Home for a failed ambulance whose booking is %s',
  async state => {
    const booking = buildAmbulanceRequest({
      state,
      ride: buildFailedRide('ambulance'),
      allowedActions: ['retry_ride'],
    });

    await renderApp({ ...createRideSetup(booking), route: undefined });

    expect(await screen.findAllByText('No ambulance is free nearby')).toHaveLength(1);
  },
);
