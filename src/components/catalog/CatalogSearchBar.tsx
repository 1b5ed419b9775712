import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderSearchField, type StateViewProps } from '../common';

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
    <HeaderSearchField
      placeholder={t('order.searchCatalog')}
      value={text}
      onChangeText={onChangeText}
    >
      {children}
    </HeaderSearchField>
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
