import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findNearestArea, getCityName } from '../../utils/areas';
import { FormTextField } from '../common';
import type { LocationChoice } from '../location/locationChoice';
import { LocationField } from '../location/LocationField';
import type { Application, ProviderApplication } from './applicationSchema';

/** A position and its city, which follows the position wherever a bundled area is near. */
function PositionFields({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Application>();
  const { field, fieldState } = useController({ control, name: 'location' });

  function changeLocation(choice: LocationChoice): void {
    field.onChange(choice);
    const area = findNearestArea(choice.place);
    if (area) {
      setValue('city', getCityName(area), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <LocationField
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        offersSavedAddresses={false}
        hasTextField={false}
        onChange={changeLocation}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('auth.field.city')}
        autoCapitalize="words"
      />
    </>
  );
}

export function ProviderAddressFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProviderApplication>();
  return (
    <>
      <PositionFields label={t('auth.field.location')} />
      <FormTextField
        control={control}
        name="addressText"
        label={t('location.text')}
        placeholder={t('location.textExample')}
        autoComplete="street-address"
      />
    </>
  );
}

export function DriverBaseFields(): ReactElement {
  const { t } = useTranslation();
  return <PositionFields label={t('auth.field.base')} />;
}
