import { AmbulanceRequestScreen } from '../../screens/ambulance/AmbulanceRequestScreen';
import { ChooseRideBookingScreen } from '../../screens/ride/ChooseRideBookingScreen';
import { RequestRideScreen } from '../../screens/ride/RequestRideScreen';
import { RideTrackingScreen } from '../../screens/ride/RideTrackingScreen';
import type { ScreenGroup } from '../types';

export type RideParams = {
  AmbulanceRequest: { providerId?: string } | undefined;
  RideTracking: { bookingId: string };
  RequestRide: { bookingId: string; purpose: 'outbound' | 'return' };
  ChooseRideBooking: undefined;
};

export const rideScreens: ScreenGroup<RideParams> = {
  AmbulanceRequest: AmbulanceRequestScreen,
  RideTracking: RideTrackingScreen,
  RequestRide: RequestRideScreen,
  ChooseRideBooking: ChooseRideBookingScreen,
};
