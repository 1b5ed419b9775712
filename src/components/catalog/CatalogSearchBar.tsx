import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../styles/theme';
import { SearchField, type StateViewProps } from '../common';

const Container = styled.View`
  gap: 8px;
  padding: 0px ${spacing.gutter}px ${spacing.gap}px;
`;

interface CatalogSearchBarProps {
  text: string;
  onChangeText(text: string): void;
  /** Filters under the field. */
  children?: ReactNode;
}

/** The search field in a catalog's Header. */
export function CatalogSearchBar({
  text,
  onChangeText,
  children,
}: CatalogSearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Container>
      <SearchField
        fill="background"
        placeholder={t('order.searchCatalog')}
        value={text}
        onChangeText={onChangeText}
      />
      {children}
    </Container>
  );
}

export function describeNoMatch(t: TFunction, onReset: () => void): StateViewProps {
  return {
    icon: SearchX,
    title: t('order.noMatch.title'),
    message: t('order.noMatch.message'),
    action: { label: t('order.noMatch.action'), onPress: onReset },
  };
}
