import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { colors } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Row, Stack } from './layout';

const Label = styled(Row)`
  max-width: 55%;
`;

interface DetailRowProps {
  label: string;
  value: string;
  /** A second, smaller line under the value. */
  note?: string;
  icon?: Icon;
}

export function DetailRow({ label, value, note, icon: LabelIcon }: DetailRowProps): ReactElement {
  return (
    <Row accessible $align="flex-start">
      <Label $gap={8}>
        {LabelIcon && <LabelIcon size={16} color={colors.primary} />}
        <AppText color="textSecondary">{label}</AppText>
      </Label>
      <Stack $fill $gap={0}>
        <AppText preset="label" align="right">
          {value}
        </AppText>
        {note ? (
          <AppText preset="caption" color="textSecondary" align="right">
            {note}
          </AppText>
        ) : null}
      </Stack>
    </Row>
  );
}
