import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { type Area, getCityName, getShortName, isSubCity, searchAreas } from '../../utils/areas';
import { AppText, Chip, Row, SearchField, SectionHeader } from '../common';

/** The searchable list of bundled areas, for a sheet. */
export function AreaList({ onSelect }: { onSelect(area: Area): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const matches = searchAreas(query);
  const subCities = matches.filter(isSubCity);
  const cities = matches.filter(area => !isSubCity(area));
  return (
    <>
      <SearchField placeholder={t('location.areaSearch')} value={query} onChangeText={setQuery} />
      {subCities.length > 0 && (
        <AreaGroup
          title={getCityName(subCities[0], language)}
          areas={subCities}
          onSelect={onSelect}
        />
      )}
      {cities.length > 0 && (
        <AreaGroup title={t('location.cities')} areas={cities} onSelect={onSelect} />
      )}
      {matches.length === 0 && <AppText color="textSecondary">{t('location.noArea')}</AppText>}
    </>
  );
}

interface AreaGroupProps {
  title: string;
  areas: Area[];
  onSelect(area: Area): void;
}

function AreaGroup({ title, areas, onSelect }: AreaGroupProps): ReactElement {
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={title} />
      <Row $wrap $gap={8}>
        {areas.map(area => (
          <Chip
            key={area.en}
            role="button"
            label={getShortName(area, language)}
            isSelected={false}
            onPress={() => onSelect(area)}
          />
        ))}
      </Row>
    </>
  );
}
