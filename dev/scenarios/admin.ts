// PLACEHOLDER(admin)
import type { Scenario } from './types';

export const adminScenarios: Scenario[] = [];
