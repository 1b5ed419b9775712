// PLACEHOLDER(appointments)
import type { Scenario } from './types';

export const scheduleScenarios: Scenario[] = [];
