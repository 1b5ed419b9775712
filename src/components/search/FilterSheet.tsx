import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Search } from '../../hooks/useSearch';
import { categories } from '../../utils/categories';
import { DEFAULT_FILTERS, RADIUS_OPTIONS_KM, type SearchFilters } from '../../utils/searchFilters';
import {
  Button,
  Card,
  Chip,
  type ChoiceProps,
  Row,
  SectionHeader,
  Sheet,
  SwitchRow,
} from '../common';

/** Edits a draft of every filter, so that several changes cost one request. */
export function FilterSheet({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [draft, setDraft] = useState(search.filters);

  function applyFilters(filters: SearchFilters): void {
    search.changeFilters(filters);
    search.closeSheet();
  }

  return (
    <Sheet title={t('search.filters.title')} onClose={() => applyFilters(draft)}>
      <Card>
        <SwitchRow
          title={t('search.filters.openNow')}
          isOn={draft.openNow}
          onChange={openNow => setDraft({ ...draft, openNow })}
        />
        <SwitchRow
          title={t('search.filters.homeService')}
          isOn={draft.homeService}
          onChange={homeService => setDraft({ ...draft, homeService })}
        />
      </Card>
      {search.origin?.kind !== 'city' && (
        <ChipGroup
          title={t('search.filters.radius')}
          options={RADIUS_OPTIONS_KM.map(value => ({ value, label: formatDistance(value) }))}
          value={draft.radiusKm}
          onChange={radiusKm => setDraft({ ...draft, radiusKm })}
        />
      )}
      <ChipGroup
        title={t('search.filters.category')}
        options={[
          { value: undefined, label: t('search.filters.allServices') },
          ...categories.map(value => ({ value, label: t(`category.group.${value}`) })),
        ]}
        value={draft.category}
        onChange={category => setDraft({ ...draft, category })}
      />
      <Row>
        <Button
          flex={1}
          variant="outline"
          label={t('search.filters.reset')}
          onPress={() => applyFilters(DEFAULT_FILTERS)}
        />
        <Button flex={1} label={t('search.filters.apply')} onPress={() => applyFilters(draft)} />
      </Row>
    </Sheet>
  );
}

function ChipGroup<Value>({
  title,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { title: string }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Row role="radiogroup" aria-label={title} $wrap $gap={8}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </>
  );
}
