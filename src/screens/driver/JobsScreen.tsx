import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/common';
import { ActiveJobPanel } from '../../components/driver/ActiveJobPanel';
import { DriverNotices } from '../../components/driver/DriverNotices';
import { useActiveJob, useDevicePosition, useOffer } from '../../components/driver/driverQueries';
import { IdlePanel } from '../../components/driver/IdlePanel';
import { getNextStop } from '../../components/driver/jobStops';
import { OfferPanel } from '../../components/driver/OfferPanel';
import { OnlineCard } from '../../components/driver/OnlineCard';
import { useOnlineSwitch } from '../../components/driver/useOnlineSwitch';
import { VehicleMap } from '../../components/ride/VehicleMap';
import { useUser } from '../../contexts/UserContext';
import { type Job, useGetMyDriver } from '../../services/api';
import type { MapPin } from '../../services/platform/types';

export function JobsScreen(): ReactElement {
  const { job } = useActiveJob();
  const { offer } = useOffer();
  const onlineSwitch = useOnlineSwitch();
  const notices = <DriverNotices positionStatus={onlineSwitch.positionStatus} />;
  // Only a free driver gets an offer, so a job beside one is an outdated copy from the device's cache.
  return (
    <Stack $fill $gap={0}>
      <DriverMap job={offer ? undefined : job}>
        <OnlineCard {...onlineSwitch} />
      </DriverMap>
      {offer && <OfferPanel key={offer.rideId} offer={offer} notices={notices} />}
      {!offer && job && <ActiveJobPanel key={job.rideId} job={job} notices={notices} />}
      {!offer && !job && <IdlePanel onlineSwitch={onlineSwitch} notices={notices} />}
    </Stack>
  );
}

function DriverMap({ job, children }: { job?: Job; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const vehicleType = useUser().driver?.type ?? 'taxi';
  const { data: profile } = useGetMyDriver();
  const position = useDevicePosition();
  const stopPosition = job && getNextStop(job).position;

  const pins: MapPin[] = [];
  if (stopPosition) {
    const isPickedUp = job.state === 'picked_up';
    const kind = isPickedUp ? 'destination' : 'pickup';
    pins.push({
      ...stopPosition,
      id: kind,
      kind,
      label: t(isPickedUp ? 'ride.destination' : 'ride.pickup'),
    });
  }
  if (position) {
    pins.push({ ...position, id: 'driver', kind: vehicleType, label: t('driver.yourPosition') });
  }
  return (
    <VehicleMap vehicleType={vehicleType} pins={pins} defaultCenter={profile}>
      {children}
    </VehicleMap>
  );
}
