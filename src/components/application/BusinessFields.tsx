import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SwitchRow } from '../common';
import type { ProviderApplication } from './applicationSchema';
import { CategoryField } from './CategoryField';
import { isHomeServiceOptional } from './categoryRules';

export function BusinessFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProviderApplication>();
  const category = useWatch({ control, name: 'category' });
  const { field: homeService } = useController({ control, name: 'homeService' });
  return (
    <>
      <CategoryField />
      <FormTextField
        control={control}
        name="name"
        label={t('auth.field.businessName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('auth.field.businessPhone')}
        hint={t('auth.field.businessPhoneHint')}
      />
      {isHomeServiceOptional(category) && (
        <SwitchRow
          title={t('auth.field.homeService')}
          subtitle={t('auth.field.homeServiceHint')}
          isOn={homeService.value}
          onChange={homeService.onChange}
        />
      )}
    </>
  );
}
