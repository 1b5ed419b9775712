import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutView } from '../../components/order/CheckoutView';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';

export function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  return (
    <CheckoutView
      title={t('order.checkout')}
      onPlaced={bookingId => replaceScreen('BookingSuccess', { bookingId })}
    />
  );
}
