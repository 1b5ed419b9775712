import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ListMyCatalogParams } from '../../services/api';
import { spacing } from '../../styles/theme';
import { Chip, Row } from '../common';
import { CatalogSearchBar } from './CatalogSearchBar';

const chips = [
  { labelKey: 'catalog.lowStock', name: 'lowStock', value: true },
  { labelKey: 'order.prescriptionOnly', name: 'prescriptionOnly', value: true },
  { labelKey: 'catalog.noPrescription', name: 'prescriptionOnly', value: false },
] as const;

interface CatalogFilterBarProps {
  filter: ListMyCatalogParams;
  onChange(filter: ListMyCatalogParams): void;
}

export function CatalogFilterBar({ filter, onChange }: CatalogFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogSearchBar text={filter.q ?? ''} onChangeText={q => onChange({ ...filter, q })}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipList}
        contentContainerStyle={styles.chipListContent}
      >
        <Row $gap={8}>
          {chips.map(({ labelKey, name, value }) => (
            <Chip
              key={labelKey}
              label={t(labelKey)}
              isSelected={filter[name] === value}
              onPress={() =>
                onChange({ ...filter, [name]: filter[name] === value ? undefined : value })
              }
            />
          ))}
        </Row>
      </ScrollView>
    </CatalogSearchBar>
  );
}

// The list reaches the screen's edges, where a cut chip shows that it scrolls.
const styles = StyleSheet.create({
  chipList: { marginHorizontal: -spacing.gutter },
  chipListContent: { paddingHorizontal: spacing.gutter },
});
