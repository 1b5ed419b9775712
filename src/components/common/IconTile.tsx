import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radii, type Tone, tones } from '../../styles/theme';
import type { Icon } from './Icon';

export const Tile = styled.View<{ $size: number; $fill: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radii.control}px;
  background-color: ${({ $fill }) => $fill};
`;

interface IconTileProps {
  icon: Icon;
  size?: number;
  tone?: Tone;
}

export function IconTile({
  icon: TileIcon,
  size = 44,
  tone = 'primary',
}: IconTileProps): ReactElement {
  return (
    <Tile $size={size} $fill={tones[tone].fill}>
      <TileIcon size={size / 2} color={tones[tone].text} />
    </Tile>
  );
}
