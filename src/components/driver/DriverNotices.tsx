import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PositionStatus } from '../../hooks/useCurrentPosition';
import { usePermission } from '../../hooks/usePermission';
import { useGetMyDriver } from '../../services/api';
import { type Icon, Notice } from '../common';
import { useActiveJob, useDevicePosition, usePresence } from './driverQueries';

/** Shows each condition that blocks offers or position reports, if there is any. */
export function DriverNotices({
  positionStatus,
}: {
  positionStatus: PositionStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { status } = usePresence();
  const hasJob = useActiveJob().job !== undefined;
  const position = useDevicePosition();
  const canLocate = usePermission('location').status === 'granted';
  const isWorking = status !== 'offline' || hasJob;
  const hasNoFix = isWorking ? position === null : positionStatus === 'unavailable';
  return (
    <>
      {(isWorking || positionStatus === 'denied') && (
        <MissingPermission name="location" icon={LocateOff} />
      )}
      {canLocate && hasNoFix && (
        <Notice tone="waiting" icon={LocateOff} message={t('driver.noFix')} />
      )}
      {canLocate && !hasNoFix && status === 'unreachable' && (
        <Notice tone="failed" message={t('driver.unreachableHint')} />
      )}
      {!hasJob && <UnverifiedOperatorNotice />}
      {isWorking && !hasJob && <MissingPermission name="notifications" icon={BellOff} />}
    </>
  );
}

function UnverifiedOperatorNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driver = useGetMyDriver().data;
  if (
    driver?.type !== 'ambulance' ||
    driver.fleetLink?.status !== 'confirmed' ||
    !driver.fleetLink.isProviderUnverified
  ) {
    return null;
  }
  return (
    <Notice
      tone="failed"
      message={t('driver.link.unverified', { name: driver.fleetLink.providerName })}
      action={{
        label: t('driver.link.confirmed.action'),
        onPress: () => navigation.navigate('FleetLink'),
      }}
    />
  );
}

interface MissingPermissionProps {
  name: 'location' | 'notifications';
  icon: Icon;
}

/** Unlike PermissionNotice it names no alternative, because a driver has none. */
function MissingPermission({ name, icon }: MissingPermissionProps): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status = 'granted', requestPermission } = usePermission(name);
  const message = t(`driver.permission.${name}`);
  useAnnouncement(status === 'granted' ? undefined : message);
  if (status === 'granted') {
    return null;
  }
  const action =
    status === 'blocked'
      ? { label: t('common.permission.openSettings'), onPress: permissions.openSettings }
      : { label: t('driver.permission.allow'), onPress: requestPermission };
  return <Notice tone="waiting" icon={icon} message={message} action={action} />;
}
