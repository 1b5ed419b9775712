import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { CatalogItem } from '../../services/api';
import { formatPerUnit } from '../../utils/itemUnit';
import { AppText } from '../common';

/** "ETB 100 per strip" */
export function ItemPrice({ item: { price, unit } }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <AppText preset="heading" color="primary">
      {formatMoney(price)}
      {unit ? (
        <AppText preset="caption" color="textSecondary">
          {` ${formatPerUnit(t, unit)}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
