import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function ShortageNotice({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation();
  const message = stock > 0 ? t('order.onlyInStock', { stock }) : t('order.outOfStock');
  return <Notice tone="failed" message={message} />;
}
