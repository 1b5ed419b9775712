import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { registerBody } from '../../services/api/generated/validation';
import { phoneSchema, withTrim } from '../../utils/validation';
import { Field, FormTextField, SegmentedControl } from '../common';
import { emailSchema, passwordSchema } from './credentialSchemas';

export const accountSchema = z.object({
  role: registerBody.shape.role.exclude(['admin']),
  fullName: withTrim(registerBody.shape.fullName),
  phone: phoneSchema,
  email: emailSchema,
  password: passwordSchema,
});

export type AccountValues = z.output<typeof accountSchema>;
export type AccountForm = UseFormReturn<AccountValues, unknown, AccountValues>;

export function AccountFields({
  form: { control, setFocus },
}: {
  form: AccountForm;
}): ReactElement {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' });
  const roleOptions = accountSchema.shape.role.options.map(value => ({
    value,
    label: t(`auth.role.${value}`),
  }));
  return (
    <>
      <Field label={t('auth.register.role')} hint={t(`auth.roleHint.${role.value}`)}>
        <SegmentedControl options={roleOptions} value={role.value} onChange={role.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="fullName"
        kind="name"
        label={t('auth.fullName')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('auth.email')}
        hint={t('auth.register.emailHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
    </>
  );
}
