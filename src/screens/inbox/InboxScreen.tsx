// PLACEHOLDER(messaging)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function InboxScreen(): ReactElement {
  return <Screen header={<Header title="Inbox" />}>{null}</Screen>;
}
