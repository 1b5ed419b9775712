import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { type LocationChoice, toAddressInput } from '../components/location/locationChoice';
import type { ApiError, BookingInput } from '../services/api';
import { useAppSelector } from '../store';
import { sumLines, toLineInputs } from '../utils/orderLines';
import { type Attachments, useAttachments } from './useAttachments';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { type OrderPreview, useOrderPreview } from './useOrderPreview';
import { usePlaceOrder } from './usePlaceOrder';

interface CheckoutValues {
  fulfilment: 'pickup' | 'delivery';
  location?: LocationChoice;
  notes: string;
}

export interface Checkout {
  values: CheckoutValues;
  changeValues(change: Partial<CheckoutValues>): void;
  prescriptions: Attachments;
  preview: OrderPreview;
  /** The current quantities at the last preview's prices and fare. The server refuses any other total. */
  expectedTotal: string;
  /** The field that stopped the last submit before it reached the server, until it is filled. */
  missingField?: 'address' | 'attachments';
  /** The failure of the last submit, until the order changes. */
  error: ApiError | null;
  isSubmitting: boolean;
  submit(): void;
}

export function useCheckout(providerId: string, onPlaced: (bookingId: string) => void): Checkout {
  const lines = useAppSelector(state => state.cart.lines);
  const [values, setValues] = useState<CheckoutValues>({ fulfilment: 'pickup', notes: '' });
  const [submittedInputHash, setSubmittedInputHash] = useState<string>();
  const location = values.fulfilment === 'delivery' ? values.location : undefined;
  const prescriptions = useAttachments('prescription');
  const preview = useOrderPreview(providerId, location?.place);
  const placement = usePlaceOrder({ onPlaced, onConflict: preview.query.refetch });
  useDiscardConfirmation(prescriptions.items.length > 0 || Boolean(values.notes || location));

  const input: BookingInput = {
    kind: 'order',
    providerId,
    lines: toLineInputs(lines),
    fulfilment: values.fulfilment,
    ...toAddressInput(location),
    notes: values.notes.trim(),
    attachmentUrls: prescriptions.urls,
  };
  const { fare, unavailableItemIds } = preview.query.data ?? {};
  const availableLines = lines.filter(line => !unavailableItemIds?.includes(line.itemId));
  const expectedTotal = sumLines(availableLines, location && fare);

  function findMissingField(): Checkout['missingField'] {
    if (values.fulfilment === 'delivery' && !location) {
      return 'address';
    }
    return prescriptions.isIncomplete ? 'attachments' : undefined;
  }

  function submit(): void {
    setSubmittedInputHash(hashKey([input]));
    if (!findMissingField()) {
      placement.mutate({ ...input, expectedTotal });
    }
  }

  return {
    values,
    changeValues: change => setValues(current => ({ ...current, ...change })),
    prescriptions,
    preview,
    expectedTotal,
    missingField: submittedInputHash ? findMissingField() : undefined,
    error: submittedInputHash === hashKey([input]) && !findMissingField() ? placement.error : null,
    isSubmitting: placement.isPending,
    submit,
  };
}
