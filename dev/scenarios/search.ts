// PLACEHOLDER(search)
import type { Scenario } from './types';

export const searchScenarios: Scenario[] = [];
