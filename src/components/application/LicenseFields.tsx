import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common';
import type { Application } from './applicationSchema';
import { PhotoField } from './PhotoField';

export function LicenseFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Application>();
  const { field, fieldState } = useController({ control, name: 'licensePhoto' });
  return (
    <>
      <FormTextField
        control={control}
        name="licenseNo"
        label={t('auth.field.licenseNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoField
        label={t('auth.field.licensePhoto')}
        hint={field.value ? undefined : t('photo.hint')}
        error={fieldState.error?.message}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
