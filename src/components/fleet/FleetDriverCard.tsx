import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { confirmFleetDriver, type FleetDriver, removeFleetDriver } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import {
  AppText,
  Band,
  Button,
  Card,
  CategoryTile,
  ErrorNotice,
  IconButton,
  Row,
  Tag,
  TitleBlock,
} from '../common';
import { CallButton } from '../driver/CallButton';
import { getFleetStatus, toneByFleetStatus } from './fleetStatus';

/** The vehicle's tile, the name and the plate, for a Row. */
export function DriverIdentity({ driver }: { driver: FleetDriver }): ReactElement {
  return (
    <>
      <CategoryTile category={driver.type} />
      <TitleBlock
        title={driver.fullName}
        subtitle={`${driver.vehicleDescription}\n${driver.plateNumber}`}
      />
    </>
  );
}

export function FleetDriverCard({ driver }: { driver: FleetDriver }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (decision: 'confirm' | 'remove') =>
      decision === 'confirm' ? confirmFleetDriver(driver.id) : removeFleetDriver(driver.id),
    onSuccess: () => invalidatePaths(['/me/provider/drivers']),
  });
  const { fullName: name, phone, job } = driver;
  const status = getFleetStatus(driver);
  const removal = status === 'requested' ? 'refuse' : 'remove';

  async function removeDriver(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`driver.fleet.${removal}.title`, { name }),
      message: t(`driver.fleet.${removal}.message`),
      confirmLabel: t(`driver.fleet.${removal}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate('remove');
    }
  }

  return (
    <Card>
      <Row $align="flex-start">
        <DriverIdentity driver={driver} />
        <Tag label={t(`driver.fleet.status.${status}`)} tone={toneByFleetStatus[status]} />
      </Row>
      <ErrorNotice error={error} />
      <Row $gap={8}>
        {status === 'requested' && (
          <Button
            isCompact
            flex={1}
            label={t('common.confirm')}
            isBusy={isPending}
            onPress={() => mutate('confirm')}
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
          label={t(`driver.fleet.${removal}.label`, { name })}
          isDisabled={isPending}
          onPress={removeDriver}
        />
      </Row>
    </Card>
  );
}
