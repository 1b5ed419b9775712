import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { type FareSettings, saveFareSettings } from '../../services/api';
import { amountSchema } from '../../utils/validation';
import { FormSheet, FormTextField, Notice } from '../common';
import { useAdminWrite } from './useAdminWrite';

const fareSchema = z.object({ baseFare: amountSchema, perKmRate: amountSchema });

interface FareSheetProps {
  settings: FareSettings;
  onClose(): void;
}

export function FareSheet({ settings, onClose }: FareSheetProps): ReactElement {
  const { t } = useTranslation();
  const completeWrite = useAdminWrite();
  const { control, formState, handleSubmit } = useZodForm(fareSchema, settings);
  const mutation = useMutation({
    mutationFn: (input: FareSettings) =>
      completeWrite(saveFareSettings(input), t('admin.audit.action.fare_changed')),
    onSuccess: () => onClose(),
  });
  return (
    <FormSheet
      title={t('admin.fare.change')}
      hasUnsavedChanges={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}
    >
      {fareSchema.keyof().options.map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          kind="amount"
          label={t('admin.fare.inBirr', { label: t(`admin.fare.${name}`) })}
        />
      ))}
      <Notice message={t('admin.fare.effect')} />
    </FormSheet>
  );
}
