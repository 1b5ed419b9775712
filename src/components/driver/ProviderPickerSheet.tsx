import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { type ProviderSummary, useSearchProviders } from '../../services/api';
import { translateAreaName } from '../../utils/areas';
import {
  AppText,
  Card,
  CardSkeleton,
  CategoryTile,
  Notice,
  QueryContent,
  Row,
  SearchField,
  Sheet,
  TitleBlock,
} from '../common';

const RESULT_LIMIT = 8;

interface ProviderPickerSheetProps {
  onSelect(provider: ProviderSummary): void;
  /** Also called after onSelect. */
  onClose(): void;
}

/** Finds the provider that a driver works for. The search is public, so it works signed out. */
export function ProviderPickerSheet({ onSelect, onClose }: ProviderPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('driver.picker.title')} onClose={onClose}>
      <ProviderSearch
        onSelect={provider => {
          onSelect(provider);
          onClose();
        }}
      />
    </Sheet>
  );
}

function ProviderSearch({ onSelect }: Pick<ProviderPickerSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useSearchProviders(
    { q: searchText, limit: RESULT_LIMIT },
    { query: { enabled: searchText !== '' } },
  );

  const renderProvider = (provider: ProviderSummary): ReactElement => (
    <Card key={provider.id} onPress={() => onSelect(provider)}>
      <Row>
        <CategoryTile category={provider.category} size={44} />
        <TitleBlock
          title={provider.name}
          subtitle={`${t(`category.name.${provider.category}`)} · ${translateAreaName(provider.city, language)}`}
        />
      </Row>
    </Card>
  );
  return (
    <>
      <SearchField placeholder={t('driver.picker.search')} value={text} onChangeText={setText} />
      {searchText === '' ? (
        <AppText color="textSecondary">{t('driver.picker.hint')}</AppText>
      ) : (
        <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={0} />}>
          {({ items }) =>
            items.length > 0 ? (
              items.map(renderProvider)
            ) : (
              <Notice tone="neutral" message={t('driver.picker.empty')} />
            )
          }
        </QueryContent>
      )}
    </>
  );
}
