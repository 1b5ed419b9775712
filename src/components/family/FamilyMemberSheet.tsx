import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useZodForm } from '../../hooks/useZodForm';
import {
  createFamilyMember,
  type FamilyMember,
  type FamilyMemberInput,
  updateFamilyMember,
} from '../../services/api';
import { createFamilyMemberBody } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { type BirthDateInput, parseBirthDate, toBirthDateInput } from '../../utils/birthDate';
import { withTrim } from '../../utils/validation';
import { Field, FormSheet, FormTextField, SegmentedControl } from '../common';
import { BirthDateField } from './BirthDateField';

const { shape } = createFamilyMemberBody;

const familyMemberSchema = createFamilyMemberBody.extend({
  name: withTrim(shape.name),
  birthDate: z.custom<BirthDateInput>().transform((input, context) => {
    const result = parseBirthDate(input);
    if (result.error) {
      context.addIssue(i18n.t(`profile.family.birthDateErrors.${result.error}`));
      return z.NEVER;
    }
    return result.date;
  }),
});

interface FamilyMemberSheetProps {
  /** The member to edit. The sheet adds one without it. */
  member?: FamilyMember;
  onSaved?(member: FamilyMember): void;
  onClose(): void;
}

export function FamilyMemberSheet({
  member,
  onSaved,
  onClose,
}: FamilyMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useFormatter();
  const invalidatePaths = useInvalidatePaths();
  const { control, formState, handleSubmit } = useZodForm(familyMemberSchema, {
    name: member?.name ?? '',
    sex: member?.sex,
    birthDate: toBirthDateInput(member?.birthDate, calendar),
  });
  const mutation = useCreateMutation<FamilyMemberInput, FamilyMember>(
    (input, options) =>
      member ? updateFamilyMember(member.id, input) : createFamilyMember(input, options),
    {
      reconcile: ({ id }, input) => updateFamilyMember(id, input),
      async onSuccess(savedMember) {
        await invalidatePaths(['/me/family-members']);
        onSaved?.(savedMember);
        onClose();
      },
    },
  );
  return (
    <FormSheet
      title={t(member ? 'profile.family.edit' : 'profile.family.add')}
      hasUnsavedChanges={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('auth.fullName')}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <Field label={t('profile.family.sex')} error={fieldState.error?.message}>
            <SegmentedControl
              options={shape.sex.options.map(value => ({
                value,
                label: t(`profile.sex.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
