// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function PrivacyScreen(): ReactElement {
  return <Screen header={<Header title="Privacy" />}>{null}</Screen>;
}
