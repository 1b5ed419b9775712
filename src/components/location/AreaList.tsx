import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { type Area, searchAreas } from '../../utils/areas';
import { AppText, Chip, Row, SearchField } from '../common';

/** The searchable list of bundled areas, for a sheet. */
export function AreaList({ onSelect }: { onSelect(area: Area): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const matches = searchAreas(query);
  return (
    <>
      <SearchField placeholder={t('location.areaSearch')} value={query} onChangeText={setQuery} />
      <Row $wrap $gap={8}>
        {matches.map(area => (
          <Chip
            key={area.en}
            role="button"
            label={area[language]}
            isSelected={false}
            onPress={() => onSelect(area)}
          />
        ))}
      </Row>
      {matches.length === 0 && <AppText color="textSecondary">{t('location.noArea')}</AppText>}
    </>
  );
}
