// PLACEHOLDER(appointments)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function BookAppointmentScreen(): ReactElement {
  return <Screen header={<Header title="BookAppointment" />}>{null}</Screen>;
}
