import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ProviderSummary } from '../../services/api';
import { Card, Touchable } from '../common';
import { NextSlots } from './NextSlots';
import { ProviderOverview } from './ProviderOverview';

const ActionSlot = styled.View`
  position: absolute;
  top: 4px;
  right: 4px;
`;

interface ProviderCardProps {
  provider: ProviderSummary;
  /** An IconButton in the top corner. */
  action?: ReactNode;
  /** Leaves out the next free slots. */
  isCompact?: boolean;
}

/** Memoized, because the search screen renders on each keystroke. */
export const ProviderCard = memo(
  ({ provider, action, isCompact }: ProviderCardProps): ReactElement => {
    const navigation = useNavigation();
    return (
      <Card>
        <Touchable
          onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
        >
          <ProviderOverview provider={provider} hasCornerAction={Boolean(action)} />
        </Touchable>
        {action ? <ActionSlot>{action}</ActionSlot> : null}
        {!isCompact && <NextSlots provider={provider} />}
      </Card>
    );
  },
);
