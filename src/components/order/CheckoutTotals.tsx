import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/useCheckout';
import { ErrorNotice, Pulse, Skeleton, SkeletonBlock } from '../common';
import { OrderTotals } from './OrderTotals';

/** The server's totals. Outdated ones pulse until the new ones arrive. */
export function CheckoutTotals({
  checkout: { preview, values },
}: {
  checkout: Checkout;
}): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = preview.query;
  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock $height={120} />
      </Skeleton>
    );
  }
  const lacksAddress = values.fulfilment === 'delivery' && !values.location;
  const note = t(`order.payment.${lacksAddress ? 'addressNeeded' : values.fulfilment}`);
  const totals = <OrderTotals {...data} note={note} />;
  return preview.isCurrent ? totals : <Pulse>{totals}</Pulse>;
}
