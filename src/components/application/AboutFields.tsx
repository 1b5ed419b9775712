import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Specialty } from '../../services/api';
import { saveMyProviderBody } from '../../services/api/generated/validation';
import { Button, Chip, FormTextField, PickerField, Row, Sheet } from '../common';
import type { ProviderApplication } from './applicationSchema';
import { hasSpecialties } from './categoryRules';
import { PhotoField } from './PhotoField';

const specialties = saveMyProviderBody.shape.specialties.unwrap().element.options;

/** The optional parts of a provider's public page. */
export function AboutFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProviderApplication>();
  const { field: photo } = useController({ control, name: 'photo' });
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <PhotoField
        isOptional
        label={t('auth.field.photo')}
        value={photo.value}
        onChange={photo.onChange}
      />
      <FormTextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('auth.field.description')}
        placeholder={t('auth.field.descriptionExample')}
      />
      {hasSpecialties(category) && <SpecialtiesField />}
    </>
  );
}

function SpecialtiesField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ProviderApplication, 'specialties'>({ name: 'specialties' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const getLabel = (specialty: Specialty): string => t(`category.specialty.${specialty}`);

  function toggleSpecialty(specialty: Specialty): void {
    const others = field.value.filter(selected => selected !== specialty);
    field.onChange(field.value.includes(specialty) ? others : [...others, specialty]);
  }

  return (
    <>
      <PickerField
        isOptional
        label={t('auth.field.specialties')}
        valueText={field.value.map(getLabel).join(' · ') || undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('auth.field.specialties')} onClose={closeSheet}>
          <Row $wrap $gap={8}>
            {specialties.map(specialty => (
              <Chip
                key={specialty}
                label={getLabel(specialty)}
                isSelected={field.value.includes(specialty)}
                onPress={() => toggleSpecialty(specialty)}
              />
            ))}
          </Row>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
