import type { FakeRoutes } from '../types';
import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { bookingRoutes } from './booking';
import { catalogRoutes } from './catalog';
import { driverRoutes } from './driver';
import { messagingRoutes } from './messaging';
import { profileRoutes } from './profile';
import { reviewRoutes } from './review';
import { rideRoutes } from './ride';
import { scheduleRoutes } from './schedule';
import { searchRoutes } from './search';
import { systemRoutes } from './system';

export const fakeRoutes: FakeRoutes = {
  ...accountRoutes,
  ...adminRoutes,
  ...bookingRoutes,
  ...catalogRoutes,
  ...driverRoutes,
  ...messagingRoutes,
  ...profileRoutes,
  ...reviewRoutes,
  ...rideRoutes,
  ...scheduleRoutes,
  ...searchRoutes,
  ...systemRoutes,
};
