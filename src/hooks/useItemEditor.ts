import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import {
  type CatalogItem,
  createCatalogItem,
  type ItemKind,
  updateCatalogItem,
  useDeleteCatalogItem,
  useUpdateCatalogItem,
} from '../services/api';
import { type ItemFields, pickChangedFields } from '../utils/itemForm';
import { useCreateMutation } from './useCreateMutation';
import { useReportCatalogChange } from './useOwnCatalog';

interface ItemEditor {
  createItem(kind: ItemKind, fields: ItemFields): void;
  updateItem(item: CatalogItem, fields: ItemFields): void;
  /** Asks first. */
  deleteItem(item: CatalogItem): Promise<void>;
  isSaving: boolean;
  isDeleting: boolean;
  saveError: unknown;
  deleteError: unknown;
}

export function useItemEditor(onDone: () => void): ItemEditor {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const reportChange = useReportCatalogChange();

  function finishWrite(message: string): void {
    reportChange(message);
    onDone();
  }

  const saveOptions = { onSuccess: () => finishWrite(t('common.saved')) };
  const creation = useCreateMutation(
    ({ kind, fields }: { kind: ItemKind; fields: ItemFields }, options) =>
      createCatalogItem({ ...fields, kind }, options),
    {
      ...saveOptions,
      reconcile: (stored, { fields }) =>
        updateCatalogItem(stored.id, pickChangedFields(stored, fields)),
    },
  );
  const update = useUpdateCatalogItem({ mutation: saveOptions });
  const deletion = useDeleteCatalogItem({
    mutation: { onSuccess: () => finishWrite(t('common.deleted')) },
  });

  return {
    createItem: (kind, fields) => creation.mutate({ kind, fields }),
    updateItem: (item, fields) =>
      update.mutate({ id: item.id, data: pickChangedFields(item, fields) }),
    async deleteItem({ id, name }) {
      const isConfirmed = await confirm({
        title: t('catalog.deleteTitle', { name }),
        message: t('catalog.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate({ id });
      }
    },
    isSaving: creation.isPending || update.isPending,
    isDeleting: deletion.isPending,
    saveError: creation.error ?? update.error,
    deleteError: deletion.error,
  };
}
