import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionRow, Sheet, TextField } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import type { Destination, NearbyHospital } from '../../services/api';
import { createBookingBodyDestinationTextMax } from '../../services/api/generated/validation';
import { toDestination } from './ambulanceForm';

interface DestinationSheetProps {
  hospitals: NearbyHospital[];
  value: Destination | undefined;
  onChange(destination: Destination): void;
  onClose(): void;
}

/** Offers the nearby hospitals, or a typed facility, which is priced on arrival. */
export function DestinationSheet({
  hospitals,
  value,
  onChange,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const initialFacility = value && value.lat === undefined ? value.text : '';
  const [facility, setFacility] = useState(initialFacility);

  function selectDestination(destination: Destination): void {
    onChange(destination);
    onClose();
  }

  return (
    <Sheet
      title={t('ride.destination')}
      onClose={onClose}
      hasUnsavedChanges={facility !== initialFacility}
    >
      {hospitals.map((hospital, index) => (
        <OptionRow
          key={index}
          title={hospital.name}
          subtitle={formatDistance(hospital.distanceKm)}
          isSelected={hospital.name === value?.text && hospital.lat === value.lat}
          onPress={() => selectDestination(toDestination(hospital))}
        />
      ))}
      <TextField
        label={t('ride.ambulance.otherFacility')}
        maxLength={createBookingBodyDestinationTextMax}
        value={facility}
        onChangeText={setFacility}
      />
      <Button
        variant="outline"
        label={t('ride.ambulance.useFacility')}
        isDisabled={facility.trim() === ''}
        onPress={() => selectDestination({ text: facility.trim() })}
      />
    </Sheet>
  );
}
