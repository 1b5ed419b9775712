import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categories } from '../../utils/categories';
import { CategoryGrid } from '../search/CategoryGrid';

/** With the More cell, this fills the last row of a grid of two, three or four columns. */
const COLLAPSED_CATEGORY_COUNT = 11;

export function HomeCategories(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <CategoryGrid
      categories={isExpanded ? categories : categories.slice(0, COLLAPSED_CATEGORY_COUNT)}
      onSelect={category => navigation.navigate('Search', { category })}
      extraAction={
        isExpanded
          ? undefined
          : { label: t('search.home.more'), onPress: () => setIsExpanded(true) }
      }
    />
  );
}
