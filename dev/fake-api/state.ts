import type { Booking, ProviderDetail, User } from '../../src/services/api';
import { buildAppointment, buildOrder } from './fixtures/bookings';
import { buildDoctor, buildPharmacy } from './fixtures/providers';
import { buildUser } from './fixtures/users';
import { createAccountState, type AccountState } from './routes/account';
import { createAdminState, type AdminState } from './routes/admin';
import { createDashboardState, type DashboardState } from './routes/booking';
import { createCatalogState, type CatalogState } from './routes/catalog';
import { createDriverState, type DriverState } from './routes/driver';
import { createMessagingState, type MessagingState } from './routes/messaging';
import { createProfileState, type ProfileState } from './routes/profile';
import { createReviewState, type ReviewState } from './routes/review';
import { createAmbulanceState, type AmbulanceState } from './routes/ride';
import { createScheduleState, type ScheduleState } from './routes/schedule';
import { createSearchState, type SearchState } from './routes/search';

/** The records that several areas read, and each area's own. */
export interface FakeState
  extends
    AccountState,
    AdminState,
    DashboardState,
    CatalogState,
    DriverState,
    MessagingState,
    ProfileState,
    ReviewState,
    AmbulanceState,
    ScheduleState,
    SearchState {
  user: User;
  providers: ProviderDetail[];
  bookings: Booking[];
}

export function createFakeState(): FakeState {
  return {
    user: buildUser('client'),
    providers: [buildDoctor(), buildPharmacy()],
    bookings: [buildAppointment(), buildOrder()],
    ...createAccountState(),
    ...createAdminState(),
    ...createDashboardState(),
    ...createCatalogState(),
    ...createDriverState(),
    ...createMessagingState(),
    ...createProfileState(),
    ...createReviewState(),
    ...createAmbulanceState(),
    ...createScheduleState(),
    ...createSearchState(),
  };
}
