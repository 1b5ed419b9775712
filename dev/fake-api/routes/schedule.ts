// PLACEHOLDER(appointments)
import type { FakeRoutes } from '../types';

export interface ScheduleState {}

export function createScheduleState(): ScheduleState {
  return {};
}

export const scheduleRoutes: FakeRoutes = {};
