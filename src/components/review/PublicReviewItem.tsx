import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { PublicReview } from '../../services/api';
import { AppText, Row, Stack } from '../common';
import { Stars } from './Stars';

export function PublicReviewItem({ review }: { review: PublicReview }): ReactElement {
  const { formatMonthAndYear } = useFormatter();
  // The month overlaps two Ethiopian months, so it cannot be converted without the day.
  const month = formatMonthAndYear(`${review.month}-01`, 'gregorian');
  return (
    <Stack $gap={6}>
      <Row $spread>
        <Stars count={review.stars} />
        <AppText preset="caption" color="textSecondary">
          {month}
        </AppText>
      </Row>
      {review.text ? <AppText>{review.text}</AppText> : null}
    </Stack>
  );
}
