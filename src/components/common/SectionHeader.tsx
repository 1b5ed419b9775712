import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

// The negative margin keeps the 44 dp touch target from widening the gaps around the header.
const Container = styled(Row)`
  min-height: ${sizes.touchTarget}px;
  margin: -4px 0px -8px;
`;

// The margin keeps a wrapped or enlarged title out of Container's negative margin.
const Title = styled(AppText)`
  margin: 8px 0px;
`;

const Action = styled(Touchable)`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  align-items: flex-end;
  justify-content: center;
`;

export interface LabeledAction {
  label: string;
  onPress(): void;
}

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: LabeledAction;
}): ReactElement {
  return (
    <Container $spread>
      <Title role="heading" preset="heading">
        {title}
      </Title>
      {action && (
        <Action onPress={() => action.onPress()}>
          <AppText preset="label" color="primary">
            {action.label}
          </AppText>
        </Action>
      )}
    </Container>
  );
}
