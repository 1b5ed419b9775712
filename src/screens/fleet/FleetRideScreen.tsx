import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSkeleton,
  contentStyle,
  Header,
  QueryContent,
  Row,
  Screen,
  StateView,
} from '../../components/common';
import { AreaStops } from '../../components/driver/AreaStops';
import { DriverIdentity } from '../../components/fleet/FleetDriverCard';
import { useRideDriver } from '../../components/fleet/useRideDriver';
import { CallButton } from '../../components/ride/CallButton';
import { MapPanel } from '../../components/ride/MapPanel';
import { RideStepper } from '../../components/ride/RideStepper';
import { TrackingTitle } from '../../components/ride/TrackingTitle';
import { useDriverPosition } from '../../components/ride/useDriverPosition';
import { VehicleMap } from '../../components/ride/VehicleMap';
import type { ScreenProps } from '../../routes/types';
import type { FleetDriver, FleetJob } from '../../services/api';

export function FleetRideScreen({ route, navigation }: ScreenProps<'FleetRide'>): ReactElement {
  const { t } = useTranslation();
  const { driver, query } = useRideDriver(route.params.rideId);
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

function RunningRide({ driver, job }: { driver: FleetDriver; job: FleetJob }): ReactElement {
  const { t } = useTranslation();
  const position = useDriverPosition(job.rideId, {
    driverLat: driver.lat ?? null,
    driverLng: driver.lng ?? null,
    driverPositionAt: driver.positionAt,
  });
  const { driverLat: lat, driverLng: lng } = position;
  const pins =
    lat === null || lng === null
      ? []
      : [{ id: driver.id, kind: driver.type, label: driver.fullName, lat, lng }];
  return (
    <>
      <VehicleMap vehicleType={driver.type} pins={pins} />
      <MapPanel>
        <TrackingTitle title={t(`driver.purpose.${job.purpose}`)} position={position} />
        <RideStepper state={job.state} />
        <Row>
          <DriverIdentity driver={driver} />
          <CallButton name={driver.fullName} phone={driver.phone} />
        </Row>
        <AreaStops job={job} />
      </MapPanel>
    </>
  );
}
