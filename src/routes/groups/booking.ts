import { BookingDetailScreen } from '../../screens/booking/BookingDetailScreen';
import { BookingSuccessScreen } from '../../screens/booking/BookingSuccessScreen';
import { ProviderBookingsScreen } from '../../screens/provider/ProviderBookingsScreen';
import { TourismRequestScreen } from '../../screens/tourism/TourismRequestScreen';
import type { BookingTab } from '../../services/api';
import type { ScreenGroup } from '../types';

export type BookingParams = {
  BookingDetail: { bookingId: string };
  BookingSuccess: { bookingId: string };
  ProviderBookings: { tab: BookingTab } | undefined;
  TourismRequest: { providerId: string };
};

export const bookingScreens: ScreenGroup<BookingParams> = {
  BookingDetail: BookingDetailScreen,
  BookingSuccess: BookingSuccessScreen,
  ProviderBookings: ProviderBookingsScreen,
  TourismRequest: TourismRequestScreen,
};
