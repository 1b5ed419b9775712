// PLACEHOLDER(dispatch)
import type { Scenario } from './types';

export const driverScenarios: Scenario[] = [];
