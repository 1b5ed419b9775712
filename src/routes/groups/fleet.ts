import { FleetLinkScreen } from '../../screens/driver/FleetLinkScreen';
import type { ScreenGroup } from '../types';

export type FleetParams = {
  FleetLink: undefined;
};

export const fleetScreens: ScreenGroup<FleetParams> = {
  FleetLink: FleetLinkScreen,
};
