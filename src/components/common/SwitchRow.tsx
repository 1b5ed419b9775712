import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, sizes, spacing } from '../../styles/theme';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.gap}px;
  min-height: ${sizes.touchTarget}px;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: 52px;
  padding: 3px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: 15px;
  background-color: ${({ $isOn }) => ($isOn ? colors.primary : colors.controlOff)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${colors.surface};
`;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
  leading?: ReactNode;
}

/** The whole row is the switch, so that its touch target is large. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isDisabled,
  leading,
}: SwitchRowProps): ReactElement {
  return (
    <Container
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      {leading}
      <TitleBlock title={title} subtitle={subtitle} preset="button" />
      <Track $isOn={isOn}>
        <Thumb />
      </Track>
    </Container>
  );
}
