import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { registerBody } from '../../services/api/generated/validation';
import { phoneSchema, withTrim } from '../../utils/validation';
import { Chip, Field, FormTextField, Row } from '../common';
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

const iconByRole = { client: UserRound, provider: Stethoscope, driver: CarTaxiFront };

/** Chips wrap, where three equal segments would break the Afaan Oromo labels on a 320 dp screen. */
export function RoleField({ form: { control } }: { form: AccountForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'role' });
  return (
    <Field label={t('auth.register.role')} hint={t(`auth.roleHint.${field.value}`)}>
      <Row role="radiogroup" $wrap $gap={8}>
        {accountSchema.shape.role.options.map(role => (
          <Chip
            key={role}
            role="radio"
            label={t(`profile.role.${role}`)}
            icon={iconByRole[role]}
            isSelected={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function AccountFields({
  form: { control, setFocus },
}: {
  form: AccountForm;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
