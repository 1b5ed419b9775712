import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { deleteReview, type Review } from '../../services/api';
import { replaceCachedReview } from '../../services/api/reviewCache';
import { AppText, Card, Row, Stack } from '../common';
import { RecordActions } from '../profile/RecordActions';
import { REVIEW_PATHS, ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

/** A review as its author sees it, with Edit and Delete. */
export function OwnReviewCard({ review, title }: { review: Review; title: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const queryClient = useQueryClient();
  const [isEditing, setIsEditing] = useState(false);

  async function deleteOwnReview(): Promise<void> {
    await deleteReview(review.bookingId);
    replaceCachedReview(queryClient, review.bookingId, undefined);
  }

  return (
    <Card>
      <Row>
        <Stack $fill $gap={4}>
          <AppText preset="heading">{title}</AppText>
          <Row $wrap $gap={8}>
            <Stars rating={review.stars} />
            <AppText preset="caption" color="textSecondary">
              {formatRelativeDate(review.createdAt)}
            </AppText>
          </Row>
        </Stack>
        <RecordActions
          recordName={title}
          deleteTitle={t('review.deleteTitle')}
          deleteMessage={t('review.deleteMessage')}
          stalePaths={REVIEW_PATHS}
          onEdit={() => setIsEditing(true)}
          deleteRecord={deleteOwnReview}
        />
      </Row>
      {review.text ? <AppText>{review.text}</AppText> : null}
      {isEditing && (
        <ReviewSheet
          bookingId={review.bookingId}
          providerName={review.providerName}
          review={review}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
