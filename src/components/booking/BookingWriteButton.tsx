import type { ComponentProps, ReactElement } from 'react';
import { type Confirmation, useAlerts } from '../../contexts/AlertContext';
import { useBookingWrite } from '../../hooks/useBookingWrite';
import type { Booking } from '../../services/api';
import { Button } from '../common';

interface BookingWriteButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  sendRequest(): Promise<Booking>;
  /** Asked before the request. */
  confirmation?: Confirmation;
}

/** A button that changes a booking's status without a form. */
export function BookingWriteButton({
  sendRequest,
  confirmation,
  ...button
}: BookingWriteButtonProps): ReactElement {
  const { confirm, showError } = useAlerts();
  const { mutateAsync, isPending } = useBookingWrite((send: typeof sendRequest) => send());

  // This sends the request of the render that was pressed. A booking that changes behind the
  // dialog, such as a revised quote, therefore gets a conflict instead of an unseen confirmation.
  async function handlePress(): Promise<void> {
    if (!confirmation || (await confirm(confirmation))) {
      await mutateAsync(sendRequest).catch(showError);
    }
  }

  return <Button {...button} isBusy={isPending} onPress={handlePress} />;
}
