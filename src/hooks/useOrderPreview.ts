import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  type BookingInput,
  type BookingPreview,
  type Place,
  previewBooking,
} from '../services/api';
import { useAppDispatch, useAppSelector } from '../store';
import { cartRepriced } from '../store/cartSlice';
import { toLineInputs } from '../utils/orderLines';
import { useDebouncedValue } from './useDebouncedValue';

export interface OrderPreview {
  /** Keeps the previous totals while new ones load. */
  query: UseQueryResult<BookingPreview>;
  /** False while query.data describes an earlier cart or address. */
  isCurrent: boolean;
}

/** Has the server price the cart: for delivery to address, or for pickup without one. */
export function useOrderPreview(providerId: string, address: Place | undefined): OrderPreview {
  const dispatch = useAppDispatch();
  const cartLines = useAppSelector(state => state.cart.lines);
  const input: BookingInput = {
    kind: 'order',
    providerId,
    lines: toLineInputs(useDebouncedValue(cartLines)),
    fulfilment: address ? 'delivery' : 'pickup',
    // The fare depends on the position alone, so typing the address text sends no request.
    address: address && { lat: address.lat, lng: address.lng, text: '' },
  };
  const query = useQuery({
    queryKey: ['orderPreview', input],
    queryFn: ({ signal }) => previewBooking(input, undefined, signal),
    // The Cart tab stays mounted behind other screens, and prices the cart again on each return.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const pricedLines = query.data?.lines;
  useEffect(() => {
    if (pricedLines) {
      dispatch(cartRepriced(pricedLines));
    }
  }, [dispatch, pricedLines]);

  const hasCurrentLines = hashKey([input.lines]) === hashKey([toLineInputs(cartLines)]);
  return { query, isCurrent: hasCurrentLines && !query.isPlaceholderData };
}
