import { toNestErrors } from '@hookform/resolvers';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { translateIssue } from './validation';

/**
 * Returns a resolver that reports each field's first issue, translated. It replaces @hookform/resolvers/zod,
 * for which Metro selects the CommonJS build and so bundles a second copy of react-hook-form.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values, { error: translateIssue });
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errorsByPath: FieldErrors = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
