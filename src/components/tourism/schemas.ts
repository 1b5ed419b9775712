import { z } from 'zod';
import { createBookingBody, sendQuoteBody } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { toCents } from '../../utils/money';
import { amountSchema, withTrim } from '../../utils/validation';

const bookingFields = createBookingBody.shape;

export const tourismRequestSchema = z
  .object({
    treatment: withTrim(bookingFields.treatment.unwrap()),
    destinationFacility: withTrim(bookingFields.destinationFacility.unwrap()),
    travelStartDate: bookingFields.travelStartDate.unwrap(),
    travelEndDate: bookingFields.travelEndDate.unwrap(),
    partySize: z
      .string()
      .trim()
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(bookingFields.partySize.unwrap()),
    notes: bookingFields.notes,
  })
  .refine(({ travelStartDate, travelEndDate }) => travelStartDate <= travelEndDate, {
    path: ['travelEndDate'],
    error: () => i18n.t('tourism.errors.travel_dates_reversed'),
  });

export const quoteSchema = sendQuoteBody.extend({
  amount: amountSchema.refine(amount => toCents(amount) > 0, {
    error: () => i18n.t('tourism.errors.quote_amount_zero'),
  }),
  details: withTrim(sendQuoteBody.shape.details),
});
