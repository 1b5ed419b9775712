import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Search } from '../../hooks/useSearch';
import type { Seller } from '../../services/api';
import type { MapPin, MapViewProps } from '../../services/platform/types';
import { sizes, spacing } from '../../styles/theme';
import { Button } from '../common';
import { ProviderCard } from './ProviderCard';
import { SellerCard } from './SellerCard';

/** About the height of a card and the List button. It is fixed, so that choosing a pin does not move the camera. */
const CARD_AREA_HEIGHT = 260;
/** In a shorter window, a card with its slots would cover most of the map. */
const MIN_WINDOW_HEIGHT_FOR_SLOTS = 700;

interface MapEntry {
  provider: Seller;
  card: ReactElement;
}

function listMapEntries({ kind, providers, items }: Search, isCompact: boolean): MapEntry[] {
  if (kind === 'providers') {
    const summaries = providers.data?.pages.flatMap(page => page.items) ?? [];
    return summaries.map(provider => ({
      provider,
      card: <ProviderCard provider={provider} isCompact={isCompact} />,
    }));
  }
  const results =
    items.data?.pages.flatMap(page => page.items.flatMap(stock => stock.results)) ?? [];
  const sellersById = new Map(results.map(({ provider }) => [provider.id, provider]));
  return [...sellersById.values()].map(seller => ({
    provider: seller,
    card: (
      <SellerCard
        seller={seller}
        results={results.filter(result => result.provider.id === seller.id)}
      />
    ),
  }));
}

/** The loaded results, at least one, as pins above the card of the selected one. */
export function ResultMap({
  search,
  MapView,
}: {
  search: Search;
  MapView: ComponentType<MapViewProps>;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const query = search[search.kind];
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_SLOTS;
  const entries = listMapEntries(search, isCompact);
  const selectedEntry = entries.find(entry => entry.provider.id === selectedId) ?? entries[0];
  const pins = entries.map(({ provider: { id, name, lat, lng } }): MapPin => ({
    id,
    lat,
    lng,
    label: name,
    kind: id === selectedEntry.provider.id ? 'selected' : 'provider',
  }));
  return (
    <>
      <MapView
        pins={pins}
        focusPoints={entries.map(entry => entry.provider)}
        bottomInset={CARD_AREA_HEIGHT}
        onPinPress={setSelectedId}
      />
      {query.hasNextPage && (
        <View style={styles.moreButton}>
          <Button
            isCompact
            variant="outline"
            label={t('search.results.loadMore')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        </View>
      )}
      <ScrollView
        key={selectedEntry.provider.id}
        keyboardShouldPersistTaps="handled"
        style={styles.cardArea}
        contentContainerStyle={styles.card}
      >
        {selectedEntry.card}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  moreButton: { position: 'absolute', top: spacing.gap, alignSelf: 'center' },
  cardArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: sizes.control + spacing.gutter,
    maxHeight: '58%',
  },
  card: { paddingHorizontal: spacing.gutter, paddingVertical: 8 },
});
