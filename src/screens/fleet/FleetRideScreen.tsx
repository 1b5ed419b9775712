import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSkeleton,
  contentStyle,
  Divider,
  Header,
  QueryContent,
  Row,
  Screen,
  StateView,
  TitleBlock,
} from '../../components/common';
import { AreaStops } from '../../components/driver/AreaStops';
import { CallButton } from '../../components/driver/CallButton';
import { MapPanel } from '../../components/driver/MapPanel';
import { RideStepper } from '../../components/driver/RideStepper';
import { VehicleMap } from '../../components/driver/VehicleMap';
import { DriverIdentity } from '../../components/fleet/FleetDriverCard';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import type { ScreenProps } from '../../routes/types';
import { type FleetDriver, type FleetJob, useListFleetDrivers } from '../../services/api';

type ReportedPosition = Pick<FleetDriver, 'lat' | 'lng' | 'positionAt'>;

export function FleetRideScreen({ route, navigation }: ScreenProps<'FleetRide'>): ReactElement {
  const { t } = useTranslation();
  const query = useListFleetDrivers();
  const driver = query.data?.items.find(({ job }) => job?.rideId === route.params.rideId);
  const skeleton = (
    <View style={contentStyle}>
      <CardSkeleton cardCount={1} bodyHeight={160} />
    </View>
  );
  return (
    <Screen header={<Header title={t('driver.fleet.follow')} />} query={query} isScrollable={false}>
      <QueryContent query={query} skeleton={skeleton}>
        {() =>
          driver?.job ? (
            <RunningRide driver={driver} job={driver.job} />
          ) : (
            <StateView
              icon={Flag}
              title={t('driver.fleet.rideEnded')}
              action={{ label: t('driver.fleet.backToFleet'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

/** Returns the later of the loaded position and the last one that `ride:updated` carried. */
function useLatestPosition(loaded: ReportedPosition, rideId: string): ReportedPosition {
  const [pushed, setPushed] = useState<ReportedPosition>({});
  useRealtimeEvent('ride:updated', event => {
    if (event.rideId === rideId && event.driverLat !== null && event.driverLng !== null) {
      setPushed({ lat: event.driverLat, lng: event.driverLng, positionAt: event.driverPositionAt });
    }
  });
  return new Date(pushed.positionAt ?? 0) >= new Date(loaded.positionAt ?? 0) ? pushed : loaded;
}

function RunningRide({ driver, job }: { driver: FleetDriver; job: FleetJob }): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const now = useNow(15_000);
  const { lat, lng, positionAt } = useLatestPosition(driver, job.rideId);
  const pins =
    lat === undefined || lng === undefined
      ? []
      : [{ id: driver.id, kind: driver.type, label: driver.fullName, lat, lng }];
  return (
    <>
      <VehicleMap vehicleType={driver.type} pins={pins} />
      <MapPanel>
        <Row>
          <TitleBlock
            preset="title"
            title={t(`driver.purpose.${job.purpose}`)}
            subtitle={
              positionAt && t('driver.fleet.positionAge', { time: formatElapsed(positionAt, now) })
            }
          />
        </Row>
        <RideStepper state={job.state} />
        <AreaStops job={job} />
        <Divider />
        <Row>
          <DriverIdentity driver={driver} />
          <CallButton name={driver.fullName} phone={driver.phone} />
        </Row>
      </MapPanel>
    </>
  );
}
