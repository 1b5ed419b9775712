import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOwnCatalog } from '../../hooks/useOwnCatalog';
import type { CatalogItem } from '../../services/api';
import { Button, CardSkeleton, Header, PagedList, Screen } from '../common';
import { CatalogItemCard } from './CatalogItemCard';
import { CatalogSearchBar, describeNoMatch } from './CatalogSearchBar';

/** A lab lists hundreds of tests and needs search. A doctor's few services do not. */
const MIN_SEARCHABLE_COUNT = 8;

export interface EditorProps {
  onAdd(): void;
  onEdit(item: CatalogItem): void;
}

/** The services of an appointment or tourism provider. */
export function ServiceEditor({ onAdd, onEdit }: EditorProps): ReactElement {
  const { t } = useTranslation();
  // Undefined until the user first types, after which the field stays.
  const [text, setText] = useState<string>();
  const q = useDebouncedValue(text?.trim() || undefined);
  const query = useOwnCatalog({ q });
  const hasSearch =
    text !== undefined || (query.data?.pages[0].items.length ?? 0) >= MIN_SEARCHABLE_COUNT;
  const noServices = {
    icon: Stethoscope,
    title: t('catalog.service.emptyTitle'),
    message: t('catalog.service.emptyMessage'),
  };
  return (
    <Screen
      isScrollable={false}
      query={query}
      header={
        <Header title={t('common.tabs.services')}>
          {hasSearch && <CatalogSearchBar text={text ?? ''} onChangeText={setText} />}
        </Header>
      }
      footer={<Button icon={Plus} label={t('catalog.service.add')} onPress={onAdd} />}
    >
      <PagedList
        query={query}
        skeleton={<CardSkeleton bodyHeight={0} />}
        empty={q ? describeNoMatch(t, () => setText('')) : noServices}
        renderItem={({ item }) => <CatalogItemCard item={item} onPress={() => onEdit(item)} />}
      />
    </Screen>
  );
}
