import { FleetLinkScreen } from '../../screens/driver/FleetLinkScreen';
import { FleetScreen } from '../../screens/fleet/FleetScreen';
import type { ScreenGroup } from '../types';

export type FleetParams = {
  Fleet: undefined;
  FleetLink: undefined;
};

export const fleetScreens: ScreenGroup<FleetParams> = {
  Fleet: FleetScreen,
  FleetLink: FleetLinkScreen,
};
