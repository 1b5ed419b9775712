// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ProfileScreen(): ReactElement {
  return <Screen header={<Header title="Profile" />}>{null}</Screen>;
}
