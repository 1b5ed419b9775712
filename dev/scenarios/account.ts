// PLACEHOLDER(accounts)
import type { Scenario } from './types';

export const accountScenarios: Scenario[] = [];
