import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { categories } from '../../utils/categories';
import { CategoryTile, OptionRow, PickerField, Sheet } from '../common';
import type { ApplicationDraft } from './applicationSchema';

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ApplicationDraft, 'category'>({ name: 'category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('auth.field.category')}
        valueText={field.value && t(`category.name.${field.value}`)}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('auth.field.category')} onClose={() => setIsSheetOpen(false)}>
          {categories.map(category => (
            <OptionRow
              key={category}
              title={t(`category.name.${category}`)}
              leading={<CategoryTile category={category} size={36} />}
              isSelected={category === field.value}
              onPress={() => {
                field.onChange(category);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
