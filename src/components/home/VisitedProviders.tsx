import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { listVisitedProviders } from '../../services/api/queryClient';
import { colors } from '../../styles/theme';
import { translateAreaName } from '../../utils/areas';
import { Card, CategoryTile, Row, SectionHeader, TitleBlock } from '../common';

const MAX_PROVIDER_COUNT = 20;

/** Leads to the cached provider pages while search has no network. Renders nothing without any. */
export function VisitedProviders(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const providers = listVisitedProviders(useQueryClient()).slice(0, MAX_PROVIDER_COUNT);
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('profile.visitedProviders')} />
      {providers.map(({ id, name, category, city }) => (
        <Card key={id} onPress={() => navigation.navigate('ProviderDetail', { providerId: id })}>
          <Row>
            <CategoryTile category={category} />
            <TitleBlock
              title={name}
              subtitle={`${t(`category.name.${category}`)} · ${translateAreaName(city, language)}`}
            />
            <ChevronRight size={20} color={colors.textSecondary} />
          </Row>
        </Card>
      ))}
    </>
  );
}
