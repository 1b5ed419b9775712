import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrite } from '../../hooks/useBookingWrite';
import { type Booking, changeBookingState } from '../../services/api';
import { hasOpenRide } from '../../utils/bookingStatus';
import { Button, ReasonSheet } from '../common';

const reasonsByKind = {
  appointment: ['unavailable', 'referral', 'notOffered'],
  order: ['outOfStock', 'prescription', 'tooFar'],
  ambulance: ['noVehicle', 'tooFar'],
  tourism: ['notOffered', 'unavailable', 'referral'],
} as const;

interface RefusalButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  booking: Booking;
  state: 'rejected' | 'cancelled';
}

/** A provider's Reject or Cancel, which asks for the reason. */
export function RefusalButton({ booking, state, ...button }: RefusalButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync } = useBookingWrite((reason: string) =>
    changeBookingState(booking.id, { state, reason }),
  );
  const title = state === 'rejected' ? t('booking.reason.rejectTitle') : button.label;
  return (
    <>
      <Button {...button} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          title={title}
          message={t(
            hasOpenRide(booking) ? 'booking.reason.rideMessage' : 'booking.reason.message',
          )}
          suggestions={reasonsByKind[booking.kind].map(reason => t(`booking.reason.${reason}`))}
          submitLabel={title}
          onSubmit={mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
