import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useProviderCatalog } from '../../hooks/useProviderCatalog';
import { type CatalogItem, type ProviderDetail } from '../../services/api';
import { isService } from '../../utils/appointmentDraft';
import {
  AppText,
  Button,
  CardSkeleton,
  ErrorNotice,
  OptionRow,
  QueryContent,
  SearchField,
  Stack,
} from '../common';

interface ServiceListProps {
  provider: ProviderDetail;
  value: CatalogItem | undefined;
  onChange(service: CatalogItem): void;
}

/** A provider's services. A catalog of more than one page gets a search field. */
export function ServiceList(props: ServiceListProps): ReactElement {
  const { items, nextCursor } = props.provider.catalog;
  return nextCursor ? <ServiceSearch {...props} /> : <ServiceOptions {...props} items={items} />;
}

function ServiceSearch(props: ServiceListProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const params = { q: useDebouncedValue(text.trim()) || undefined };
  const query = useProviderCatalog(props.provider.id, params);
  return (
    <>
      <SearchField
        placeholder={t('appointment.searchServices')}
        value={text}
        onChangeText={setText}
      />
      <QueryContent query={query} skeleton={<CardSkeleton bodyHeight={0} />}>
        {({ pages }) => <ServiceOptions {...props} items={pages.flatMap(page => page.items)} />}
      </QueryContent>
      {query.isFetchNextPageError && (
        <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
      )}
      {query.hasNextPage && (
        <Button
          isCompact
          variant="text"
          label={t('appointment.moreServices')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

function ServiceOptions({
  items,
  value,
  onChange,
}: ServiceListProps & { items: CatalogItem[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = items.filter(isService);
  if (services.length === 0) {
    return <AppText color="textSecondary">{t('appointment.noServiceMatch')}</AppText>;
  }
  return (
    <Stack role="radiogroup" $gap={8}>
      {services.map(service => (
        <OptionRow
          key={service.id}
          title={service.name}
          isSelected={service.id === value?.id}
          onPress={() => onChange(service)}
          trailing={
            <AppText preset="label" color="primary">
              {formatter.formatMoney(service.price)}
            </AppText>
          }
        />
      ))}
    </Stack>
  );
}
