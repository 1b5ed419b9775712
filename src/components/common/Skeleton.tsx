import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { colors, radii } from '../../styles/theme';
import { Card } from './Card';
import { Row, Stack } from './layout';
import { Pulse } from './motion';

/** A grey shape inside a Skeleton. `$width` is a CSS length such as `60%` or `48px`. */
export const SkeletonBlock = styled.View<{ $height: number; $width?: string }>`
  width: ${({ $width = '100%' }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.border};
`;

/** Marks and animates a loading placeholder. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse>
      <Stack accessible role="progressbar" aria-label={t('common.loading')}>
        {children}
      </Stack>
    </Pulse>
  );
}

interface CardSkeletonProps {
  cardCount?: number;
  /** Height of the block under each card's title; 0 for plain rows. */
  bodyHeight?: number;
}

export function CardSkeleton({ cardCount = 3, bodyHeight = 42 }: CardSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock $height={48} $width="48px" />
            <Stack $fill $gap={10}>
              <SkeletonBlock $height={14} $width="70%" />
              <SkeletonBlock $height={12} $width="45%" />
            </Stack>
          </Row>
          {bodyHeight > 0 && <SkeletonBlock $height={bodyHeight} />}
        </Card>
      ))}
    </Skeleton>
  );
}
