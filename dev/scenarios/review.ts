// PLACEHOLDER(admin)
import type { Scenario } from './types';

export const reviewScenarios: Scenario[] = [];
