import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useReportCatalogChange } from '../../hooks/useOwnCatalog';
import {
  listMyCatalog,
  type ListMyCatalogParams,
  MAX_PAGE_SIZE,
  useUpdateCatalogItems,
} from '../../services/api';
import { Button, ErrorNotice, Row } from '../common';

async function listAllItemIds(filter: ListMyCatalogParams): Promise<string[]> {
  const itemIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await listMyCatalog({ ...filter, cursor, limit: MAX_PAGE_SIZE });
    itemIds.push(...page.items.map(item => item.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return itemIds;
}

interface SelectionFooterProps {
  filter: ListMyCatalogParams;
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
  onDone(): void;
}

/** Sets prescriptionOnly on the selected items. "Select all" includes the pages that are not loaded yet. */
export function SelectionFooter({
  filter,
  selectedIds,
  onChange,
  onDone,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const reportChange = useReportCatalogChange();
  const listing = useMutation({ mutationFn: listAllItemIds });
  const update = useUpdateCatalogItems({
    mutation: {
      onSuccess() {
        reportChange(t('common.saved'));
        onDone();
      },
    },
  });

  function confirmOverTheCounter(): Promise<boolean> {
    return confirm({
      title: t('catalog.selection.overTheCounterTitle'),
      message: t('catalog.selection.overTheCounterMessage', { total: selectedIds.size }),
      confirmLabel: t('catalog.selection.overTheCounter'),
      isDestructive: true,
    });
  }

  async function setPrescriptionOnly(prescriptionOnly: boolean): Promise<void> {
    if (prescriptionOnly || (await confirmOverTheCounter())) {
      update.mutate({ data: { itemIds: [...selectedIds], prescriptionOnly } });
    }
  }

  function selectAll(): void {
    listing.mutate(filter, {
      onSuccess: itemIds => onChange(new Set([...selectedIds, ...itemIds])),
    });
  }

  const failedUpdate = update.isError ? update.variables.data : undefined;
  return (
    <>
      <ErrorNotice
        error={update.error ?? listing.error}
        onRetry={
          failedUpdate ? () => setPrescriptionOnly(failedUpdate.prescriptionOnly) : selectAll
        }
      />
      <Button
        isCompact
        variant="text"
        label={t('catalog.selection.selectAll')}
        isBusy={listing.isPending}
        onPress={selectAll}
      />
      <Row $gap={8}>
        {[false, true].map(prescriptionOnly => (
          <Button
            key={String(prescriptionOnly)}
            flex={1}
            isCompact
            variant={prescriptionOnly ? 'primary' : 'outline'}
            label={t(
              prescriptionOnly
                ? 'catalog.selection.requirePrescription'
                : 'catalog.selection.overTheCounter',
            )}
            isDisabled={selectedIds.size === 0 || update.isPending}
            isBusy={update.isPending && update.variables.data.prescriptionOnly === prescriptionOnly}
            onPress={() => setPrescriptionOnly(prescriptionOnly)}
          />
        ))}
      </Row>
    </>
  );
}
