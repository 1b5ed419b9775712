import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Notice,
  PermissionNotice,
  TitleBlock,
  Touchable,
} from '../../components/common';
import type { LocationChoice } from '../../components/location/locationChoice';
import { LocationTextField, useDescribeLocation } from '../../components/location/LocationField';
import { LocationSheet } from '../../components/location/LocationSheet';
import type { PositionStatus } from '../../hooks/useCurrentPosition';
import type { Destination, NearbyHospital } from '../../services/api';
import { colors, sizes, spacing } from '../../styles/theme';
import type { AmbulanceFormControl } from './ambulanceForm';
import { DestinationSheet } from './DestinationSheet';

interface AmbulanceRouteFieldsProps {
  control: AmbulanceFormControl;
  positionStatus: PositionStatus;
  hospitals: NearbyHospital[];
  destination: Destination | undefined;
  onDestinationChange(destination: Destination): void;
}

/** The pickup, its address and the destination. */
export function AmbulanceRouteFields({
  control,
  positionStatus,
  hospitals,
  destination,
  onDestinationChange,
}: AmbulanceRouteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const describeLocation = useDescribeLocation();
  const { field, fieldState } = useController({ control, name: 'pickup' });
  const [openSheet, setOpenSheet] = useState<'pickup' | 'destination' | null>(null);
  const openPickupSheet = (): void => setOpenSheet('pickup');
  const closeSheet = (): void => setOpenSheet(null);
  const pickup: LocationChoice | undefined = field.value;
  const error = fieldState.error?.message;
  const { valueText, note } = pickup
    ? describeLocation(pickup)
    : {
        valueText: t('ride.ambulance.wherePatient'),
        note: t(positionStatus === 'locating' ? 'location.locating' : 'location.choose'),
      };

  return (
    <>
      <Card style={styles.card}>
        <StopButton
          icon={<CircleDot size={18} color={colors.primary} />}
          label={t('ride.pickup')}
          title={valueText}
          subtitle={note}
          onPress={openPickupSheet}
        />
        <Divider />
        <StopButton
          icon={<MapPin size={18} color={colors.danger} />}
          label={t('ride.destination')}
          title={destination?.text ?? t('ride.ambulance.nearestHospital')}
          subtitle={t('ride.ambulance.tapToChange')}
          onPress={() => setOpenSheet('destination')}
        />
      </Card>
      {pickup ? (
        <LocationTextField
          ref={field.ref}
          label={t('ride.ambulance.pickupAddress')}
          value={pickup}
          error={error}
          onChange={field.onChange}
        />
      ) : (
        <>
          {error ? <Notice tone="failed" message={error} /> : null}
          {(positionStatus === 'denied' || positionStatus === 'unavailable') && (
            <Button icon={MapPin} label={t('location.choose')} onPress={openPickupSheet} />
          )}
          {positionStatus === 'denied' && <PermissionNotice permission="location" />}
          {positionStatus === 'unavailable' && (
            <Notice tone="waiting" message={t('location.unavailable')} />
          )}
        </>
      )}
      {openSheet === 'pickup' && (
        <LocationSheet
          title={t('ride.pickup')}
          value={pickup}
          onChange={field.onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'destination' && (
        <DestinationSheet
          hospitals={hospitals}
          value={destination}
          onChange={onDestinationChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface StopButtonProps {
  icon: ReactElement;
  /** Names the stop for a screen reader, as icon does on the screen. */
  label: string;
  title: string;
  subtitle?: string;
  onPress(): void;
}

function StopButton({ icon, label, title, subtitle, onPress }: StopButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${title}`}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.stop}
    >
      {icon}
      <TitleBlock preset="label" title={title} subtitle={subtitle} />
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 8 },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
  },
});
