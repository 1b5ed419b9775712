import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radii, type Tone, tones } from '../../styles/theme';
import { AppText } from './AppText';

const Fill = styled.View<{ $tone: Tone }>`
  max-width: 168px;
  padding: 2px 8px;
  border-radius: ${radii.tag}px;
  background-color: ${({ $tone }) => tones[$tone].fill};
`;

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <Fill $tone={tone}>
      <AppText preset="tag" align="center" style={{ color: tones[tone].text }}>
        {label}
      </AppText>
    </Fill>
  );
}
