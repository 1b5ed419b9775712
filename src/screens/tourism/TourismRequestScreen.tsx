import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  ErrorNotice,
  Header,
  Notice,
  QueryContent,
  Screen,
} from '../../components/common';
import { tourismRequestSchema } from '../../components/tourism/schemas';
import { TourismRequestFields } from '../../components/tourism/TourismRequestFields';
import { useAttachments } from '../../hooks/useAttachments';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSubmitBooking } from '../../hooks/useSubmitBooking';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/types';
import { useGetProvider } from '../../services/api';

export function TourismRequestScreen({ route }: ScreenProps<'TourismRequest'>): ReactElement {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const query = useGetProvider(providerId);
  const replaceScreen = useReplaceScreen();
  const attachments = useAttachments('attachment');
  const form = useZodForm(tourismRequestSchema, {
    treatment: '',
    destinationFacility: '',
    partySize: '1',
    notes: '',
  });
  const mutation = useSubmitBooking({
    onSuccess(booking) {
      replaceScreen('BookingSuccess', { bookingId: booking.id });
    },
  });
  useDiscardConfirmation(form.formState.isDirty || attachments.items.length > 0);

  const submit = form.handleSubmit(values =>
    mutation.mutate({ ...values, kind: 'tourism', providerId, attachmentUrls: attachments.urls }),
  );
  // A text field with an error takes the focus. A date field cannot, and may be out of view.
  const { travelStartDate: startError, travelEndDate: endError } = form.formState.errors;
  const footer = query.data && (
    <>
      {(startError || endError) && <Notice tone="failed" message={t('tourism.checkDates')} />}
      <ErrorNotice error={mutation.error} onRetry={attachments.isIncomplete ? undefined : submit} />
      <Button
        label={t('tourism.submit')}
        isBusy={mutation.isPending}
        isDisabled={attachments.isIncomplete}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('tourism.title')} />} query={query} footer={footer}>
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={220} />}>
        {agency => <TourismRequestFields agency={agency} form={form} attachments={attachments} />}
      </QueryContent>
    </Screen>
  );
}
