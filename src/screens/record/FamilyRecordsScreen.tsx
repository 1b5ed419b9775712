// PLACEHOLDER(messaging)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function FamilyRecordsScreen(): ReactElement {
  return <Screen header={<Header title="FamilyRecords" />}>{null}</Screen>;
}
