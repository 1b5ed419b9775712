import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartUpdate } from '../../hooks/useCartUpdate';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking, BookingProvider, BookingState } from '../../services/api';
import { hasDeletedProvider, isFinished } from '../../utils/bookingStatus';
import { sumLines } from '../../utils/orderLines';
import { AppText, Button, Card, Divider, Row } from '../common';
import { OrderLineRow } from './OrderLineRow';
import { OrderTotals } from './OrderTotals';

const REPEATABLE_STATES: BookingState[] = ['completed', 'cancelled', 'rejected'];

/** An order's lines and totals, on its detail screen. */
export function OrderSection({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const updateCart = useCartUpdate();
  if (booking.kind !== 'order') {
    return null;
  }
  const { lines, provider } = booking;
  const isUnpaid = booking.viewer === 'client' && !isFinished(booking);
  const paymentNote = t(
    `order.payment.${booking.fulfilment === 'delivery' ? 'delivery' : 'pickup'}`,
  );
  const canOrderAgain =
    booking.viewer === 'client' &&
    REPEATABLE_STATES.includes(booking.state) &&
    !hasDeletedProvider(booking);

  async function orderAgain(seller: BookingProvider): Promise<void> {
    if (await updateCart(seller, lines)) {
      navigation.navigate('Checkout');
    }
  }

  return (
    <Card>
      {lines.map((line, index) => (
        <Fragment key={line.itemId}>
          {index > 0 && <Divider />}
          <OrderLineRow line={line}>
            <Row accessible $gap={16}>
              <AppText preset="heading">× {line.qty}</AppText>
              <AppText preset="label">{formatMoney(sumLines([line]))}</AppText>
            </Row>
          </OrderLineRow>
        </Fragment>
      ))}
      <OrderTotals
        subtotal={booking.subtotal}
        fare={booking.deliveryFare}
        distanceKm={booking.distanceKm}
        total={booking.total}
        note={isUnpaid ? paymentNote : undefined}
      />
      {canOrderAgain && provider && (
        <Button
          variant="outline"
          icon={Repeat}
          label={t('order.orderAgain')}
          onPress={() => orderAgain(provider)}
        />
      )}
    </Card>
  );
}
