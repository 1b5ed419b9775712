import CarFront from 'lucide-react-native/icons/car-front';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/useCheckout';
import { AppText, Card, SegmentedControl } from '../common';
import { LocationField } from '../location/LocationField';

interface FulfilmentCardProps {
  sellerName: string;
  checkout: Checkout;
}

export function FulfilmentCard({
  sellerName,
  checkout: { values, changeValues, missingField },
}: FulfilmentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SegmentedControl<typeof values.fulfilment>
        options={[
          { value: 'pickup', label: t('order.pickup'), icon: Store },
          { value: 'delivery', label: t('order.delivery'), icon: CarFront },
        ]}
        value={values.fulfilment}
        onChange={fulfilment => changeValues({ fulfilment })}
      />
      {values.fulfilment === 'delivery' ? (
        <LocationField
          label={t('order.deliverTo')}
          offersSavedAddresses
          value={values.location}
          error={missingField === 'address' ? t('common.validation.required') : undefined}
          onChange={location => changeValues({ location })}
        />
      ) : (
        <AppText color="textSecondary">{t('order.pickupHint', { name: sellerName })}</AppText>
      )}
    </Card>
  );
}
