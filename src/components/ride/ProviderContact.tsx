import type { ReactElement } from 'react';
import { formatPhone } from '../../utils/phone';
import type { BookingWithRide } from '../../utils/rideStatus';
import { Band, TitleBlock } from '../common';
import { CallButton } from './CallButton';

/** The operator or seller that a client can call while the ride has no driver. */
export function ProviderContact({ booking }: { booking: BookingWithRide }): ReactElement | null {
  const { providerName, providerPhone } = booking.ride;
  if (booking.viewer !== 'client' || !providerName || !providerPhone) {
    return null;
  }
  return (
    <Band>
      <TitleBlock title={providerName} subtitle={formatPhone(providerPhone)} />
      <CallButton isPrimary name={providerName} phone={providerPhone} />
    </Band>
  );
}
