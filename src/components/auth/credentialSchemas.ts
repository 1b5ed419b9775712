import { z } from 'zod';
import { registerBody } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { withTrim } from '../../utils/validation';

export const CODE_LENGTH = 6;
/** bcrypt's limit. An Ethiopic letter takes three bytes. */
const MAX_PASSWORD_BYTES = 72;
/** The first code point that takes one, two, three and four bytes in UTF-8. */
const UTF8_RANGE_STARTS = [0, 0x80, 0x800, 0x10000];

function countUtf8Bytes(text: string): number {
  return Array.from(text, character => character.codePointAt(0) ?? 0).reduce(
    (byteCount, codePoint) =>
      byteCount + UTF8_RANGE_STARTS.filter(start => codePoint >= start).length,
    0,
  );
}

/** A password that the user is choosing. */
export const passwordSchema = registerBody.shape.password.refine(
  password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES,
  { error: () => i18n.t('auth.errors.password_too_long') },
);

export const emailSchema = withTrim(registerBody.shape.email).pipe(
  z.email({ error: () => i18n.t('auth.validation.email') }),
);

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, { error: () => i18n.t('auth.validation.code') });
