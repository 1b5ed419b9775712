// PLACEHOLDER(admin)
import type { Scenario } from './types';

export const profileScenarios: Scenario[] = [];
