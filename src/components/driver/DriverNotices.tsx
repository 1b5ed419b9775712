import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { usePermission } from '../../hooks/usePermission';
import { useGetMyDriver } from '../../services/api';
import { ErrorNotice, type Icon, Notice } from '../common';
import { useActiveJob, useDevicePosition, usePresence } from './driverQueries';

/** Says what keeps offers or positions from getting through. It renders nothing while all is well. */
export function DriverNotices({ switchError }: { switchError: unknown }): ReactElement {
  const { t } = useTranslation();
  const { status } = usePresence();
  const hasJob = useActiveJob().job !== undefined;
  const hasNoFix = useDevicePosition() === null;
  const canLocate = usePermission('location').status === 'granted';
  const isWorking = status !== 'offline' || hasJob;
  return (
    <>
      <ErrorNotice error={switchError} />
      {(isWorking || hasNoFix) && <MissingPermission name="location" icon={LocateOff} />}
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
  if (status === 'granted') {
    return null;
  }
  const action =
    status === 'blocked'
      ? { label: t('common.permission.openSettings'), onPress: permissions.openSettings }
      : { label: t('driver.permission.allow'), onPress: requestPermission };
  return (
    <Notice tone="waiting" icon={icon} message={t(`driver.permission.${name}`)} action={action} />
  );
}
