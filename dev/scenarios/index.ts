import { accountScenarios } from './account';
import { adminScenarios } from './admin';
import { appointmentScenarios } from './appointment';
import { bookingScenarios } from './booking';
import { catalogScenarios } from './catalog';
import { driverScenarios } from './driver';
import { messagingScenarios } from './messaging';
import { orderScenarios } from './order';
import { profileScenarios } from './profile';
import { reviewScenarios } from './review';
import { rideScenarios } from './ride';
import { scheduleScenarios } from './schedule';
import { searchScenarios } from './search';
import type { Scenario } from './types';

export const scenarios: Scenario[] = [
  ...accountScenarios,
  ...adminScenarios,
  ...appointmentScenarios,
  ...bookingScenarios,
  ...catalogScenarios,
  ...driverScenarios,
  ...messagingScenarios,
  ...orderScenarios,
  ...profileScenarios,
  ...reviewScenarios,
  ...rideScenarios,
  ...scheduleScenarios,
  ...searchScenarios,
];
