import { FleetLinkScreen } from '../../screens/driver/FleetLinkScreen';
import { FleetRideScreen } from '../../screens/fleet/FleetRideScreen';
import { FleetScreen } from '../../screens/fleet/FleetScreen';
import type { ScreenGroup } from '../types';

export type FleetParams = {
  Fleet: undefined;
  FleetLink: undefined;
  FleetRide: { rideId: string };
};

export const fleetScreens: ScreenGroup<FleetParams> = {
  Fleet: FleetScreen,
  FleetLink: FleetLinkScreen,
  FleetRide: FleetRideScreen,
};
