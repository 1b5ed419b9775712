// PLACEHOLDER(messaging)
import type { Scenario } from './types';

export const messagingScenarios: Scenario[] = [];
