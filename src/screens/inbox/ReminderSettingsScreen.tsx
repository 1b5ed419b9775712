// PLACEHOLDER(messaging)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ReminderSettingsScreen(): ReactElement {
  return <Screen header={<Header title="ReminderSettings" />}>{null}</Screen>;
}
