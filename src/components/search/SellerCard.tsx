import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenStateLabel } from '../../hooks/useOpenStateLabel';
import type { SellerStock } from '../../utils/searchResults';
import { Card, CategoryTile, Divider, Notice, Row, TitleBlock, Touchable } from '../common';
import { CatalogItemRow } from '../order/CatalogItemRow';
import { useLocationLabel } from './useLocationLabel';

/** A seller and its matching items. Memoized, because the search screen renders on each keystroke. */
export const SellerCard = memo(({ seller, results }: Omit<SellerStock, 'id'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getOpenStateLabel = useOpenStateLabel();
  const details = [useLocationLabel(seller), getOpenStateLabel(seller.openState)];
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ProviderDetail', { providerId: seller.id })}>
        <Row>
          <CategoryTile category={seller.category} size={44} />
          <TitleBlock title={seller.name} subtitle={details.filter(Boolean).join(' · ')} />
        </Row>
      </Touchable>
      {results.map(({ item, isGenericAlternative }) => (
        <Fragment key={item.id}>
          <Divider />
          {isGenericAlternative && (
            <Notice
              tone="accepted"
              message={t('search.drugs.alternative', { genericName: item.genericName })}
            />
          )}
          <CatalogItemRow seller={seller} item={item} />
        </Fragment>
      ))}
    </Card>
  );
});
