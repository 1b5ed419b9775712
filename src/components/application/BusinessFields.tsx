import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../services/api';
import { bookingKindByCategory } from '../../utils/categories';
import { FormTextField, SwitchRow } from '../common';
import type { ProviderApplication } from './applicationSchema';
import { CategoryField } from './CategoryField';

/** Home care is always given at home, and the question has no meaning for transport and tourism. */
function isHomeServiceOptional(category: Category): boolean {
  const kind = bookingKindByCategory[category];
  return category !== 'homecare' && (kind === 'appointment' || kind === 'order');
}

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
