import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, OptionRow, Stack } from '../common';
import { ProviderPickerSheet } from '../driver/ProviderPickerSheet';
import type { DriverApplication } from './applicationSchema';
import { DriverBaseFields } from './PositionFields';

/** A driver's base, and whether the driver works alone or asks to join a provider. */
export function WorkFields(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<DriverApplication, 'fleetOperator'>({ name: 'fleetOperator' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DriverBaseFields />
      <Field label={t('auth.fleet.label')}>
        <Stack role="radiogroup" $gap={8}>
          <OptionRow
            title={t('auth.fleet.independent')}
            isSelected={!field.value}
            onPress={() => field.onChange(null)}
          />
          <OptionRow
            title={field.value?.name ?? t('auth.fleet.join')}
            subtitle={t('auth.fleet.joinHint')}
            isSelected={Boolean(field.value)}
            onPress={() => setIsSheetOpen(true)}
          />
        </Stack>
      </Field>
      {isSheetOpen && (
        <ProviderPickerSheet
          onSelect={({ id, name }) => field.onChange({ id, name })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
