import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { colors } from '../../styles/theme';
import { AppText, Tile } from '../common';

const Circle = styled(Tile)`
  border-radius: ${({ $size }) => $size / 2}px;
`;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  return (
    <Circle aria-hidden $size={isLarge ? 64 : 48} $fill={colors.primaryTint}>
      <AppText preset={isLarge ? 'title' : 'heading'} color="primaryDark" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
