import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { findNearestArea, getCityName, translateAreaName } from '../../utils/areas';
import { FormTextField, TextField } from '../common';
import type { LocationChoice } from '../location/locationChoice';
import { LocationField } from '../location/LocationField';
import type { Application, ProviderApplication } from './applicationSchema';

/** A position and its city, which follows the position wherever a bundled area is near. */
function PositionFields({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Application>();
  const { field, fieldState } = useController({ control, name: 'location' });
  const language = useLanguage();
  const { field: cityField, fieldState: cityState } = useController({ control, name: 'city' });
  const city = cityField.value ?? '';
  const [isCityTyped, setIsCityTyped] = useState(false);

  function changeCity(name: string, { isTyped }: { isTyped: boolean }): void {
    setIsCityTyped(isTyped);
    cityField.onChange(name);
  }

  function changeLocation(choice: LocationChoice): void {
    field.onChange(choice);
    const area = findNearestArea(choice.place);
    if (area) {
      changeCity(getCityName(area), { isTyped: false });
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
      <TextField
        ref={cityField.ref}
        label={t('auth.field.city')}
        autoCapitalize="words"
        error={cityState.error?.message}
        // The form keeps a bundled city's English name, which each reader's app translates.
        value={isCityTyped ? city : translateAreaName(city, language)}
        onChangeText={text => changeCity(text, { isTyped: true })}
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
