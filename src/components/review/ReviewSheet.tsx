import { useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useZodForm } from '../../hooks/useZodForm';
import { createReview, type Review, type ReviewInput, updateReview } from '../../services/api';
import { createReviewBody, createReviewBodyTextMax } from '../../services/api/generated/validation';
import { prefetchFirstPage } from '../../services/api/offlineQueries';
import { ownReviewsRequest } from '../../services/api/pagedRequests';
import { replaceCachedReview } from '../../services/api/reviewCache';
import { withTrim } from '../../utils/validation';
import { AppText, CountedTextField, FormSheet, Notice } from '../common';
import { StarPicker } from './Stars';

/** The paths whose responses change with a review. */
export const REVIEW_PATHS = ['/bookings', '/me/reviews', '/me/favorites', '/providers'];

const reviewSchema = createReviewBody.extend({
  text: withTrim(createReviewBody.shape.text.unwrap()),
});

interface ReviewSheetProps {
  bookingId: string;
  providerName: string;
  /** The review to edit. The sheet creates one without it. */
  review?: Review;
  onClose(): void;
}

export function ReviewSheet({
  bookingId,
  providerName,
  review,
  onClose,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const { control, formState, handleSubmit } = useZodForm(reviewSchema, {
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
  });
  const mutation = useCreateMutation<ReviewInput, Review>(
    (input, options) =>
      review ? updateReview(bookingId, input) : createReview(bookingId, input, options),
    {
      reconcile: (_stored, input) => updateReview(bookingId, input),
      onSuccess(savedReview) {
        replaceCachedReview(queryClient, bookingId, savedReview);
        void invalidatePaths(REVIEW_PATHS);
        void prefetchFirstPage(queryClient, ownReviewsRequest);
        showToast(t(review ? 'common.saved' : 'review.sent'));
        onClose();
      },
    },
  );
  return (
    <FormSheet
      title={t('review.own')}
      submitLabel={review ? undefined : t('review.send')}
      hasUnsavedChanges={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}
    >
      <AppText preset="heading" align="center">
        {providerName}
      </AppText>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarPicker value={field.value} onChange={field.onChange} hasError={fieldState.invalid} />
        )}
      />
      <CountedTextField
        control={control}
        name="text"
        isOptional
        label={t('review.text')}
        placeholder={t('review.textExample')}
        characterLimit={createReviewBodyTextMax}
      />
      <Notice icon={EyeOff} message={t('review.anonymous')} />
    </FormSheet>
  );
}
