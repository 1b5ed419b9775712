import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardAction } from '../../hooks/useCardAction';
import { confirmFleetDriver, type FleetDriver, removeFleetDriver } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import {
  AppText,
  Band,
  Button,
  Card,
  CategoryTile,
  IconButton,
  Row,
  Tag,
  TaggedTitle,
} from '../common';
import { CallButton } from '../ride/CallButton';
import { getFleetStatus, toneByFleetStatus } from './fleetStatus';

const FLEET_PATHS = ['/me/provider/drivers'];

/** The vehicle's tile, the name and the plate, for a Row. */
export function DriverIdentity({
  driver,
  tag,
}: {
  driver: FleetDriver;
  tag?: ReactNode;
}): ReactElement {
  return (
    <>
      <CategoryTile category={driver.type} />
      <TaggedTitle
        title={driver.fullName}
        subtitle={`${driver.vehicleDescription}\n${driver.plateNumber}`}
      >
        {tag}
      </TaggedTitle>
    </>
  );
}

export function FleetDriverCard({ driver }: { driver: FleetDriver }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fullName: name, phone, job } = driver;
  const status = getFleetStatus(driver);
  const removalKind = status === 'requested' ? 'reject' : 'remove';
  const approval = useCardAction({
    sendRequest: () => confirmFleetDriver(driver.id),
    successMessage: t('driver.fleet.joined', { name }),
    stalePaths: FLEET_PATHS,
  });
  const removal = useCardAction({
    sendRequest: () => removeFleetDriver(driver.id),
    confirmation: {
      title: t(`driver.fleet.${removalKind}.title`, { name }),
      message: t(`driver.fleet.${removalKind}.message`),
      confirmLabel: t(`driver.fleet.${removalKind}.action`),
      isDestructive: true,
    },
    successMessage: t(`driver.fleet.${removalKind}.done`),
    stalePaths: FLEET_PATHS,
  });

  return (
    <Card>
      <Row>
        <DriverIdentity
          driver={driver}
          tag={<Tag label={t(`driver.fleet.status.${status}`)} tone={toneByFleetStatus[status]} />}
        />
      </Row>
      <Row $gap={8}>
        {status === 'requested' && (
          <Button
            isCompact
            flex={1}
            label={t('common.confirm')}
            isBusy={approval.isPending}
            onPress={approval.run}
          />
        )}
        {job && (
          <Button
            isCompact
            flex={1}
            variant="outline"
            label={t('driver.fleet.follow')}
            onPress={() => navigation.navigate('FleetRide', { rideId: job.rideId })}
          />
        )}
        {status !== 'requested' && !job && (
          <Band $fill>
            <AppText preset="label">{formatPhone(phone)}</AppText>
          </Band>
        )}
        <CallButton name={name} phone={phone} />
        <IconButton
          icon={UserRoundX}
          color="danger"
          fill="dangerTint"
          label={t(`driver.fleet.${removalKind}.label`, { name })}
          isBusy={removal.isPending}
          onPress={removal.run}
        />
      </Row>
    </Card>
  );
}
