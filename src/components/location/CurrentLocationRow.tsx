import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import type { Coordinates } from '../../services/platform/types';
import { MenuRow, Notice, PermissionNotice } from '../common';

interface CurrentLocationRowProps {
  /** Asks for the position without waiting for a tap. */
  locatesOnMount?: boolean;
  /** While true, a late position is dropped, because onLocated would close that picker. */
  isOtherPickerOpen: boolean;
  onLocated(position: Coordinates): void;
}

/** Offers the device's position, under the reason for which the last request failed. */
export function CurrentLocationRow({
  locatesOnMount,
  isOtherPickerOpen,
  onLocated,
}: CurrentLocationRowProps): ReactElement {
  const { t } = useTranslation();
  const { status, requestPosition } = useCurrentPosition();
  const progressText = status === 'locating' ? t('location.locating') : undefined;
  useAnnouncement(progressText);

  const isOtherPickerOpenRef = useRef(isOtherPickerOpen);
  useEffect(() => {
    isOtherPickerOpenRef.current = isOtherPickerOpen;
  }, [isOtherPickerOpen]);

  async function locateDevice(): Promise<void> {
    const position = await requestPosition();
    if (position && !isOtherPickerOpenRef.current) {
      onLocated(position);
    }
  }

  const locateOnMount = useEffectEvent(locateDevice);
  useEffect(() => {
    if (locatesOnMount) {
      void locateOnMount();
    }
  }, [locatesOnMount]);

  return (
    <>
      {status === 'denied' && <PermissionNotice permission="location" />}
      {status === 'unavailable' && <Notice tone="failed" message={t('location.unavailable')} />}
      <MenuRow
        icon={LocateFixed}
        title={t('location.current')}
        subtitle={progressText}
        onPress={locateDevice}
      />
    </>
  );
}
