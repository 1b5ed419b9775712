import { useIsFocused, useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOwnCatalog } from '../../hooks/useOwnCatalog';
import type { CatalogItem, ListMyCatalogParams } from '../../services/api';
import { formatItemName } from '../../utils/orderLines';
import { Button, CardSkeleton, Header, IconButton, OptionRow, PagedList, Screen } from '../common';
import { CatalogActionsSheet } from './CatalogActionsSheet';
import { CatalogFilterBar } from './CatalogFilterBar';
import { CatalogItemCard } from './CatalogItemCard';
import { describeNoMatch } from './CatalogSearchBar';
import { SelectionFooter } from './SelectionFooter';
import type { EditorProps } from './ServiceEditor';

/** The catalog of a pharmacy, a wholesaler or an oxygen plant. */
export function StockEditor({ onAdd, onEdit }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typedFilter, setTypedFilter] = useState<ListMyCatalogParams>({});
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Null outside the selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const filter = { ...typedFilter, q: useDebouncedValue(typedFilter.q?.trim() || undefined) };
  const query = useOwnCatalog(filter);
  const isFiltered = Object.values(filter).some(value => value !== undefined);
  // Once used, the bar stays, so that it does not vanish while a cleared search reloads.
  const hasFilterBar =
    Object.keys(typedFilter).length > 0 || query.data?.pages[0].items.length !== 0;
  const endSelection = (): void => setSelectedIds(null);
  const openImport = (): void => navigation.navigate('CatalogImport');
  const selectionTitle = selectedIds
    ? t('catalog.selection.count', { total: selectedIds.size })
    : undefined;
  useAnnouncement(selectionTitle);
  useAndroidBack(useIsFocused() && selectedIds !== null, endSelection);

  const header = (
    <Header
      title={selectionTitle ?? t('common.tabs.catalog')}
      hasBack={selectedIds !== null}
      onBack={endSelection}
      action={
        !selectedIds && (
          <IconButton
            icon={EllipsisVertical}
            label={t('catalog.actions')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      {hasFilterBar && <CatalogFilterBar filter={typedFilter} onChange={setTypedFilter} />}
    </Header>
  );
  const footer = selectedIds ? (
    <SelectionFooter
      filter={filter}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onDone={endSelection}
    />
  ) : (
    <Button icon={Plus} label={t('catalog.item.add')} onPress={onAdd} />
  );
  const noItems = {
    icon: PackageOpen,
    title: t('catalog.item.emptyTitle'),
    message: t('catalog.item.emptyMessage'),
    action: { label: t('catalog.import.title'), onPress: openImport },
  };
  return (
    <Screen isScrollable={false} query={query} header={header} footer={footer}>
      <PagedList
        query={query}
        skeleton={<CardSkeleton cardCount={5} bodyHeight={0} />}
        empty={isFiltered ? describeNoMatch(t, () => setTypedFilter({})) : noItems}
        renderItem={({ item }) =>
          selectedIds ? (
            <SelectableItem item={item} selectedIds={selectedIds} onChange={setSelectedIds} />
          ) : (
            <CatalogItemCard item={item} onPress={() => onEdit(item)} />
          )
        }
      />
      {isMenuOpen && (
        <CatalogActionsSheet
          onImport={openImport}
          onSelect={() => setSelectedIds(new Set())}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

interface SelectableItemProps {
  item: CatalogItem;
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
}

function SelectableItem({ item, selectedIds, onChange }: SelectableItemProps): ReactElement {
  const { t } = useTranslation();

  function toggleItem(): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(item.id)) {
      nextIds.add(item.id);
    }
    onChange(nextIds);
  }

  return (
    <OptionRow
      role="checkbox"
      title={formatItemName(item)}
      subtitle={t(item.prescriptionOnly ? 'order.prescriptionOnly' : 'catalog.noPrescription')}
      isSelected={selectedIds.has(item.id)}
      onPress={toggleItem}
    />
  );
}
