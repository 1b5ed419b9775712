import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { type ApiError, type Booking, type BookingInput, hasErrorCode } from '../services/api';
import { useAppDispatch } from '../store';
import { cartCleared } from '../store/cartSlice';
import { useFormatter } from './useFormatter';
import { useSubmitBooking } from './useSubmitBooking';

const CONFLICT_STATUS = 409;

type OrderInput = BookingInput & { expectedTotal: string };

interface PlaceOrderCallbacks {
  onPlaced(bookingId: string): void;
  /** A price, a stock, a prescription flag or an item may have changed since the preview. */
  onConflict(): void;
}

/** Submits an order and empties the cart. After a price change it asks, and submits again at the new total. */
export function usePlaceOrder({
  onPlaced,
  onConflict,
}: PlaceOrderCallbacks): UseMutationResult<Booking, ApiError, OrderInput> {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const { formatMoney } = useFormatter();
  const dispatch = useAppDispatch();

  const mutation = useSubmitBooking<OrderInput>({
    onSuccess(booking) {
      onPlaced(booking.id);
      dispatch(cartCleared());
    },
    onError(error, input) {
      if (error.status === CONFLICT_STATUS || error.code === 'prescription_required') {
        onConflict();
      }
      if (hasErrorCode(error, 'price_changed')) {
        void confirmTotal(input, String(error.details.total));
      }
    },
  });

  async function confirmTotal(input: OrderInput, newTotal: string): Promise<void> {
    const total = formatMoney(newTotal);
    const isConfirmed = await confirm({
      title: t('order.priceChange.title'),
      message: t('order.priceChange.message', {
        total,
        previousTotal: formatMoney(input.expectedTotal),
      }),
      confirmLabel: t('order.priceChange.confirm', { total }),
    });
    if (isConfirmed) {
      mutation.mutate({ ...input, expectedTotal: newTotal });
    }
  }

  return mutation;
}
