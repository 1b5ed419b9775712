import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { PublicReview } from '../../services/api';
import { AppText, Row, Stack } from '../common';
import { Stars } from './Stars';

export function PublicReviewItem({ review }: { review: PublicReview }): ReactElement {
  const { formatGregorianMonth } = useFormatter();
  return (
    <Stack $gap={6}>
      <Row $spread $wrap $gap={4}>
        <Stars rating={review.stars} />
        <AppText preset="caption" color="textSecondary">
          {formatGregorianMonth(review.month)}
        </AppText>
      </Row>
      {review.text ? <AppText>{review.text}</AppText> : null}
    </Stack>
  );
}
