// PLACEHOLDER(appointments)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function RescheduleScreen(): ReactElement {
  return <Screen header={<Header title="Reschedule" />}>{null}</Screen>;
}
