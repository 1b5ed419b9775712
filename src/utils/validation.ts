import { z } from 'zod';
import { i18n } from '../translations';
import { parseAmount } from './money';
import { isPossiblePhone } from './phone';

/** The message for an issue whose schema names none. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') {
    return i18n.t('common.validation.choice');
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_small') {
    const key = issue.origin === 'string' ? 'tooShort' : 'tooSmall';
    return i18n.t(`common.validation.${key}`, { limit: String(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'tooLong' : 'tooBig';
    return i18n.t(`common.validation.${key}`, { limit: String(issue.maximum) });
  }
  return i18n.t('common.validation.invalid');
}

/** Trims the text before it applies a generated field schema, so that blank text counts as missing. */
export function withTrim(schema: z.ZodString): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string().trim().pipe(schema);
}

export const phoneSchema = z
  .string()
  .refine(isPossiblePhone, { error: () => i18n.t('common.validation.phone') });

/** Turns a typed amount into the API's decimal string. */
export const amountSchema = z
  .string()
  .transform(parseAmount)
  .pipe(z.string({ error: () => i18n.t('common.validation.amount') }));
