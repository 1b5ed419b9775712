import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';
import type { Search } from '../../hooks/useSearch';
import { colors, shadows, sizes, spacing } from '../../styles/theme';
import { AppText, Touchable } from '../common';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';

/** The results as a list or a map. The list also shows the loading, empty and error states. */
export function SearchResultView({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [prefersMap, setPrefersMap] = useState(false);
  const canShowMap = MapView !== null && Boolean(search[search.kind].data?.pages[0].items.length);
  const ToggleIcon = prefersMap ? List : MapIcon;

  function toggleMap(): void {
    Keyboard.dismiss();
    setPrefersMap(!prefersMap);
  }

  return (
    <>
      {canShowMap && prefersMap ? (
        <ResultMap search={search} MapView={MapView} />
      ) : (
        <ResultList search={search} />
      )}
      {canShowMap && (
        <Touchable onPress={toggleMap} style={styles.toggle}>
          <ToggleIcon size={18} color={colors.onPrimary} />
          <AppText preset="button" color="onPrimary">
            {t(prefersMap ? 'search.results.list' : 'search.results.map')}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    ...shadows.floating,
    position: 'absolute',
    bottom: spacing.gutter,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 24,
    borderRadius: sizes.control / 2,
    backgroundColor: colors.primaryDark,
  },
});
