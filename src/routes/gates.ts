import type { User } from '../services/api';
import { AdminTabs } from './AdminTabs';
import { ClientTabs } from './ClientTabs';
import { DriverTabs } from './DriverTabs';
import { adminScreens } from './groups/admin';
import { applicantScreens } from './groups/applicant';
import { appointmentScreens } from './groups/appointment';
import { authScreens } from './groups/auth';
import { bookingScreens } from './groups/booking';
import { businessProfileScreens } from './groups/businessProfile';
import { catalogScreens } from './groups/catalog';
import { fleetScreens } from './groups/fleet';
import { messagingScreens } from './groups/messaging';
import { orderScreens } from './groups/order';
import { profileScreens } from './groups/profile';
import { rideScreens } from './groups/ride';
import { scheduleScreens } from './groups/schedule';
import { searchScreens } from './groups/search';
import { suspensionScreens } from './groups/suspension';
import { ProviderTabs } from './ProviderTabs';
import type { ScreenGroup, StackParams } from './types';

type Gate = User['role'] | 'signedOut' | 'suspended' | 'applicant';

export function selectGate(user: User | null): Gate {
  if (!user) {
    return 'signedOut';
  }
  if (user.status === 'suspended') {
    return 'suspended';
  }
  const isApplicant =
    (user.role === 'provider' || user.role === 'driver') && user[user.role]?.status !== 'verified';
  return isApplicant ? 'applicant' : user.role;
}

const signedInScreens = { ...profileScreens, ...messagingScreens };
const buyerScreens = {
  ...signedInScreens,
  ...searchScreens,
  ...appointmentScreens,
  ...bookingScreens,
  ...orderScreens,
  ...rideScreens,
};
const businessScreens = { ...signedInScreens, ...businessProfileScreens, ...fleetScreens };

/** The screens behind each gate. The first one opens first. */
export const screensByGate: Record<Gate, Partial<ScreenGroup<StackParams>>> = {
  signedOut: authScreens,
  suspended: { ...suspensionScreens, ...profileScreens },
  // A provider whose license awaits approval again still serves its open bookings.
  applicant: { ...applicantScreens, ...businessScreens, ...bookingScreens, ...rideScreens },
  client: { ClientTabs, ...buyerScreens },
  provider: {
    ProviderTabs,
    ClientTabs,
    ...buyerScreens,
    ...businessScreens,
    ...scheduleScreens,
    ...catalogScreens,
  },
  driver: { DriverTabs, ...businessScreens },
  admin: { AdminTabs, ...signedInScreens, ...adminScreens },
};
