import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PositionStatus } from '../../hooks/useCurrentPosition';
import { MenuRow, Notice, PermissionNotice } from '../common';

interface CurrentLocationRowProps {
  status: PositionStatus;
  onPress(): void;
}

/** Offers the device's position, under the reason for which the last request failed. */
export function CurrentLocationRow({ status, onPress }: CurrentLocationRowProps): ReactElement {
  const { t } = useTranslation();
  const progressText = status === 'locating' ? t('location.locating') : undefined;
  useAnnouncement(progressText);
  return (
    <>
      {status === 'denied' && <PermissionNotice permission="location" />}
      {status === 'unavailable' && <Notice tone="failed" message={t('location.unavailable')} />}
      <MenuRow
        icon={LocateFixed}
        title={t('location.current')}
        subtitle={progressText}
        onPress={onPress}
      />
    </>
  );
}
