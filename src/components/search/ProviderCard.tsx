import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ProviderSummary } from '../../services/api';
import { Card, Row, Touchable } from '../common';
import { NextSlots } from './NextSlots';
import { ProviderOverview } from './ProviderOverview';

const OverviewButton = styled(Touchable)`
  flex: 1;
`;

const ActionSlot = styled.View`
  margin: -10px -10px 0px 0px;
`;

interface ProviderCardProps {
  provider: ProviderSummary;
  /** An IconButton in the top corner. */
  action?: ReactNode;
}

/** Memoized, because the search screen renders on each keystroke. */
export const ProviderCard = memo(({ provider, action }: ProviderCardProps): ReactElement => {
  const navigation = useNavigation();
  return (
    <Card>
      <Row $align="flex-start" $gap={0}>
        <OverviewButton
          onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
        >
          <ProviderOverview provider={provider} />
        </OverviewButton>
        {action ? <ActionSlot>{action}</ActionSlot> : null}
      </Row>
      <NextSlots provider={provider} />
    </Card>
  );
});
