// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function VerificationScreen(): ReactElement {
  return <Screen header={<Header title="Verification" />}>{null}</Screen>;
}
