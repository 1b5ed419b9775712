// PLACEHOLDER(orders)
import type { Scenario } from './types';

export const catalogScenarios: Scenario[] = [];
