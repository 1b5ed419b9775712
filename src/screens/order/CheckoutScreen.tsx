import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutView } from '../../components/order/CheckoutView';
import type { ScreenProps } from '../../routes/types';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CheckoutView
      title={t('order.checkout')}
      onPlaced={bookingId => navigation.replace('BookingSuccess', { bookingId })}
    />
  );
}
