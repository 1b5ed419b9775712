import type { ReactElement } from 'react';
import { EmergencyCallButton, Screen } from '../../components/common';
import { AmbulanceCard } from '../../components/home/AmbulanceCard';
import { BookAgainSection } from '../../components/home/BookAgainSection';
import { FavoriteProviders } from '../../components/home/FavoriteProviders';
import { HomeCategories } from '../../components/home/HomeCategories';
import { HomeHeader } from '../../components/home/HomeHeader';
import { UpcomingBookings } from '../../components/home/UpcomingBookings';
import { VisitedProviders } from '../../components/home/VisitedProviders';
import { RunningRideCard } from '../../components/ride/RunningRideCard';
import { useBookingList } from '../../hooks/useBookingList';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../services/api';

const HOME_PATHS = ['/bookings', '/me/favorites'];

export function HomeScreen(): ReactElement {
  const bookings = useBookingList('upcoming', 'client');
  const invalidatePaths = useInvalidatePaths();
  // On a weak network the device counts as online while the server is out of reach.
  const isOffline = !useIsOnline() || hasErrorCode(bookings.error, 'no_connection');
  return (
    <Screen
      header={<HomeHeader />}
      query={{ ...bookings, refetch: () => invalidatePaths(HOME_PATHS) }}
    >
      {isOffline && <EmergencyCallButton />}
      <RunningRideCard />
      <AmbulanceCard />
      <HomeCategories />
      <UpcomingBookings query={bookings} />
      {isOffline && <VisitedProviders />}
      <FavoriteProviders />
      <BookAgainSection />
    </Screen>
  );
}
