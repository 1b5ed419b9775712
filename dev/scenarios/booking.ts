// PLACEHOLDER(bookings)
import type { Scenario } from './types';

export const bookingScenarios: Scenario[] = [];
