import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { colors } from '../../styles/theme';
import { AppText, type Icon, Row } from '../common';

const Container = styled(Row)`
  flex-shrink: 1;
`;

interface IconLabelProps {
  icon: Icon;
  text: string;
  /** Spoken instead of text. */
  accessibilityLabel?: string;
}

export function IconLabel({
  icon: LabelIcon,
  text,
  accessibilityLabel,
}: IconLabelProps): ReactElement {
  return (
    <Container $gap={8}>
      <LabelIcon size={16} color={colors.primary} />
      <AppText preset="label" aria-label={accessibilityLabel}>
        {text}
      </AppText>
    </Container>
  );
}
