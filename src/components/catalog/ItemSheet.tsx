import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useZodForm } from '../../hooks/useZodForm';
import type { CatalogItem, ItemKind } from '../../services/api';
import {
  type ItemFields,
  itemFormSchema,
  type ItemFormValues,
  toFormValues,
} from '../../utils/itemForm';
import { Button, ErrorNotice, FormTextField, Row, Sheet, Stack, SwitchRow } from '../common';

const MAX_SINGLE_LINE_NAME_LENGTH = 36;

type ItemControl = Control<ItemFormValues, unknown, ItemFields>;

interface ItemSheetProps {
  /** Absent for a new item. */
  item?: CatalogItem;
  kind: ItemKind;
  onClose(): void;
}

/** Adds or edits an item. A service has only a name and a price. */
export function ItemSheet({ item, kind, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(itemFormSchema, toFormValues(item, kind));
  const editor = useItemEditor(onClose);
  const submit = handleSubmit(fields =>
    item ? editor.updateItem(item, fields) : editor.createItem(kind, fields),
  );
  const noun = kind === 'service' ? 'service' : 'item';
  return (
    <Sheet
      title={t(`catalog.${noun}.${item ? 'edit' : 'add'}`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('catalog.fields.name')}
        placeholder={t(`catalog.nameExample.${kind}`)}
        multiline={item && item.name.length > MAX_SINGLE_LINE_NAME_LENGTH}
        submitBehavior="blurAndSubmit"
        autoCorrect={false}
      />
      {kind === 'drug' && (
        <FormTextField
          control={control}
          name="genericName"
          isOptional
          label={t('catalog.fields.genericName')}
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="price"
        kind="amount"
        label={t('catalog.fields.price')}
      />
      {kind !== 'service' && <GoodsFields control={control} />}
      <FormSwitch control={control} name="active" />
      <ErrorNotice error={editor.saveError} onRetry={submit} />
      {item && <ErrorNotice error={editor.deleteError} onRetry={() => editor.deleteItem(item)} />}
      <Row $gap={8}>
        {item && (
          <Button
            flex={1}
            variant="dangerOutline"
            label={t('common.delete')}
            isBusy={editor.isDeleting}
            onPress={() => editor.deleteItem(item)}
          />
        )}
        <Button flex={2} label={t('common.save')} isBusy={editor.isSaving} onPress={submit} />
      </Row>
    </Sheet>
  );
}

function GoodsFields({ control }: { control: ItemControl }): ReactElement {
  const { t } = useTranslation();
  const isStockTracked = useWatch({ control, name: 'isStockTracked' });
  return (
    <>
      <Row $align="flex-end">
        {(['unit', 'packSize'] as const).map(name => (
          <Stack key={name} $fill>
            <FormTextField
              control={control}
              name={name}
              isOptional
              label={t(`catalog.fields.${name}`)}
              placeholder={t(`catalog.${name}Example`)}
              autoCapitalize="none"
            />
          </Stack>
        ))}
      </Row>
      <FormSwitch control={control} name="isStockTracked" />
      {isStockTracked && (
        <FormTextField
          control={control}
          name="stock"
          kind="integer"
          selectTextOnFocus
          label={t('catalog.fields.stock')}
        />
      )}
      <FormSwitch control={control} name="prescriptionOnly" />
    </>
  );
}

interface FormSwitchProps {
  control: ItemControl;
  name: 'isStockTracked' | 'prescriptionOnly' | 'active';
}

function FormSwitch({ control, name }: FormSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow title={t(`catalog.fields.${name}`)} isOn={field.value} onChange={field.onChange} />
  );
}
