// PLACEHOLDER(appointments)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ScheduleScreen(): ReactElement {
  return <Screen header={<Header title="Schedule" />}>{null}</Screen>;
}
