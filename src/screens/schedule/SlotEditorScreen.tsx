// PLACEHOLDER(appointments)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function SlotEditorScreen(): ReactElement {
  return <Screen header={<Header title="SlotEditor" />}>{null}</Screen>;
}
