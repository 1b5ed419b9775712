import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutView } from '../../components/order/CheckoutView';

export function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CheckoutView
      title={t('common.tabs.cart')}
      onPlaced={bookingId => navigation.navigate('BookingSuccess', { bookingId })}
    />
  );
}
