import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import type { Place } from '../../services/api';
import type { Coordinates, MapViewProps } from '../../services/platform/types';
import { AppText, Button, Header, Screen } from '../common';

/** Only where the camera starts; the user must still place the pin. */
const ADDIS_ABABA_BOUNDS = [
  { lat: 8.94, lng: 38.7 },
  { lat: 9.06, lng: 38.84 },
];

interface MapPinModalProps {
  MapView: ComponentType<MapViewProps>;
  /** The earlier choice. An approximate one only moves the camera. */
  initialPlace?: Place;
  onConfirm(position: Coordinates): void;
  onClose(): void;
}

export function MapPinModal({
  MapView,
  initialPlace,
  onConfirm,
  onClose,
}: MapPinModalProps): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Coordinates | undefined>(
    initialPlace?.isApproximate ? undefined : initialPlace,
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('location.map')}
      onRequestClose={onClose}
    >
      <Screen
        isScrollable={false}
        header={<Header title={t('location.map')} onBack={onClose} />}
        footer={
          <>
            <AppText color="textSecondary" align="center">
              {t('location.mapHint')}
            </AppText>
            <Button
              label={t('location.use')}
              isDisabled={!position}
              onPress={() => position && onConfirm(position)}
            />
          </>
        }
      >
        <MapView
          pins={
            position
              ? [{ ...position, id: 'pin', kind: 'destination', label: t('location.pin') }]
              : []
          }
          focusPoints={initialPlace ? [initialPlace] : ADDIS_ABABA_BOUNDS}
          onMapPress={setPosition}
        />
      </Screen>
    </Modal>
  );
}
