import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useBookingWrite } from '../../hooks/useBookingWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { type Booking, type QuoteInput, sendQuote } from '../../services/api';
import { addDays, getToday } from '../../utils/calendar';
import { formatAmount } from '../../utils/money';
import { Band, FormSheet, FormTextField, Notice, TitleBlock } from '../common';
import { FormDateField } from './FormDateField';
import { quoteSchema } from './schemas';

const DEFAULT_VALIDITY_DAYS = 14;

interface QuoteSheetProps {
  title: string;
  booking: Booking;
  onClose(): void;
}

export function QuoteSheet({ title, booking, onClose }: QuoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { when } = useBookingText(booking);
  const { tourism } = booking;
  const quote = tourism?.quote;
  const today = getToday();
  const { control, formState, handleSubmit } = useZodForm(quoteSchema, {
    amount: quote ? formatAmount(quote.amount) : '',
    details: quote?.details ?? '',
    validUntil:
      quote && quote.validUntil >= today ? quote.validUntil : addDays(today, DEFAULT_VALIDITY_DAYS),
  });
  const mutation = useBookingWrite((input: QuoteInput) => sendQuote(booking.id, input));
  return (
    <FormSheet
      title={title}
      submitLabel={t('tourism.quote.send')}
      hasUnsavedChanges={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(input => mutation.mutate(input, { onSuccess: onClose }))}
      onClose={onClose}
    >
      {tourism && (
        <Band>
          <TitleBlock
            title={tourism.treatment}
            subtitle={`${tourism.destinationFacility} · ${t('tourism.travelerCount', { count: tourism.partySize })}\n${when}`}
          />
        </Band>
      )}
      {quote?.isConfirmed && <Notice tone="waiting" message={t('tourism.quote.reconfirm')} />}
      <FormTextField
        control={control}
        name="amount"
        kind="amount"
        label={t('tourism.quote.amount')}
      />
      <FormTextField
        control={control}
        name="details"
        label={t('tourism.quote.details')}
        placeholder={t('tourism.quote.detailsExample')}
        multiline
      />
      <FormDateField
        control={control}
        name="validUntil"
        label={t('tourism.quote.validUntil')}
        minimumDate={today}
      />
    </FormSheet>
  );
}
