import type { ReactElement } from 'react';
import {
  AppText,
  Divider,
  EmergencyCallButton,
  IconTile,
  Pulse,
  Row,
  Screen,
} from '../../components/common';
import { MapPanel } from '../../components/ride/MapPanel';
import { useRideSummary } from '../../components/ride/useRideSummary';
import { VehicleMap } from '../../components/ride/VehicleMap';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isClientOfAmbulance, isRideRunning } from '../../utils/rideStatus';
import { CancelRideButton } from './CancelRideButton';
import { AmountDue, RideRoute } from './RideDetails';
import { RideHeader, type RideViewProps } from './RideHeader';
import { useRidePins } from './useRidePins';

/** A ride that has no driver yet: scheduled or searching. */
export function SearchingView({ booking, query }: RideViewProps): ReactElement {
  const { ride } = booking;
  const { icon, title, message } = useRideSummary(booking);
  const pins = useRidePins(ride, ride);
  useAnnouncement(title);
  const tile = <IconTile icon={icon} size={44} />;
  return (
    <Screen
      isScrollable={false}
      header={<RideHeader booking={booking} />}
      query={query}
      footer={isClientOfAmbulance(booking) && <EmergencyCallButton />}
    >
      <VehicleMap vehicleType={ride.type} pins={pins} />
      <MapPanel>
        <AppText role="heading" preset="title">
          {title}
        </AppText>
        <Row>
          {isRideRunning(ride) ? <Pulse>{tile}</Pulse> : tile}
          <AppText color="textSecondary">{message}</AppText>
        </Row>
        <Divider />
        <RideRoute ride={ride} />
        <AmountDue booking={booking} />
        <CancelRideButton booking={booking} />
      </MapPanel>
    </Screen>
  );
}
