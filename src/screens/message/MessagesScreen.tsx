// PLACEHOLDER(messaging)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function MessagesScreen(): ReactElement {
  return <Screen header={<Header title="Messages" />}>{null}</Screen>;
}
