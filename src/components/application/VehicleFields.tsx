import Ambulance from 'lucide-react-native/icons/ambulance';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormTextField, SegmentedControl } from '../common';
import type { DriverApplication } from './applicationSchema';

export function VehicleFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DriverApplication>();
  const { field: type } = useController({ control, name: 'type' });
  return (
    <>
      <Field label={t('auth.field.vehicleType')}>
        <SegmentedControl
          options={[
            { value: 'taxi', label: t('auth.vehicleType.taxi'), icon: CarTaxiFront },
            { value: 'ambulance', label: t('auth.vehicleType.ambulance'), icon: Ambulance },
          ]}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="vehicleDescription"
        label={t('auth.field.vehicle')}
        placeholder={t('auth.field.vehicleExample')}
      />
      <FormTextField
        control={control}
        name="plateNumber"
        label={t('auth.field.plateNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
