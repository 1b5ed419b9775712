// PLACEHOLDER(rides)
import type { Scenario } from './types';

export const rideScenarios: Scenario[] = [];
