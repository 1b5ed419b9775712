import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderDetail } from '../../services/api';
import { useAppSelector } from '../../store';
import { Button } from '../common';
import { CartButton } from '../order/CartButton';

/** The main action for the provider's kind of booking. */
export function ProviderAction({ provider }: { provider: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCartSeller = useAppSelector(state => state.cart.seller?.id === provider.id);
  const params = { providerId: provider.id };
  switch (provider.bookingKind) {
    case 'appointment':
      return (
        <Button
          label={t('search.detail.bookAppointment')}
          onPress={() => navigate('BookAppointment', params)}
        />
      );
    case 'order':
      return isCartSeller ? (
        <CartButton />
      ) : (
        <Button
          label={t(
            provider.category === 'pharmacy' ? 'search.detail.orderDrugs' : 'search.detail.reserve',
          )}
          onPress={() => navigate('ProviderCatalog', params)}
        />
      );
    case 'ambulance':
      return (
        <Button
          variant="danger"
          label={t('search.home.ambulance')}
          onPress={() => navigate('AmbulanceRequest', params)}
        />
      );
    case 'tourism':
      return (
        <Button label={t('tourism.title')} onPress={() => navigate('TourismRequest', params)} />
      );
    case undefined:
      return (
        <Button label={t('booking.shortcut.ride')} onPress={() => navigate('ChooseRideBooking')} />
      );
  }
}
