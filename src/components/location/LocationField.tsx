import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { createAddressBodyTextMax } from '../../services/api/generated/validation';
import { translateAreaName } from '../../utils/areas';
import { PickerField, Stack, TextField } from '../common';
import type { LocationChoice } from './locationChoice';
import { LocationSheet } from './LocationSheet';

/** Returns a function that gives a choice's title, such as "Current location", and its note, such as the area. */
export function useDescribeLocation(): (choice: LocationChoice) => {
  valueText: string;
  note?: string;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ source, place, savedAddress }) => {
    const areaName = place.area ? translateAreaName(place.area, language) : undefined;
    if (place.isApproximate) {
      return {
        valueText: savedAddress?.label ?? areaName ?? t('location.pin'),
        note: t('location.approximate'),
      };
    }
    return {
      valueText:
        savedAddress?.label ?? t(source === 'device' ? 'location.current' : 'location.pin'),
      note: areaName,
    };
  };
}

interface LocationFieldProps {
  label: string;
  value: LocationChoice | undefined;
  onChange(choice: LocationChoice): void;
  /** Shown under the position while there is none, and under the text afterwards. */
  error?: string;
  offersSavedAddresses?: boolean;
  /** Pass false where only the position matters. */
  hasTextField?: boolean;
}

/** The location control of every form: a position that the user chose, and text that the user typed. */
export function LocationField({
  label,
  value,
  onChange,
  error,
  offersSavedAddresses,
  hasTextField = true,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const describeLocation = useDescribeLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showsTextField = value !== undefined && hasTextField;
  return (
    <Stack>
      <PickerField
        label={label}
        placeholder={t('location.choose')}
        icon={MapPin}
        {...(value && describeLocation(value))}
        error={showsTextField ? undefined : error}
        onPress={() => setIsSheetOpen(true)}
      />
      {showsTextField && (
        <LocationTextField
          label={t('location.text')}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
      {isSheetOpen && (
        <LocationSheet
          title={label}
          value={value}
          offersSavedAddresses={offersSavedAddresses}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Stack>
  );
}

type LocationTextFieldProps = Pick<LocationFieldProps, 'label' | 'error' | 'onChange'> & {
  ref?: Ref<TextInput>;
  value: LocationChoice;
};

/** Editing the text detaches the choice from its saved address. */
export function LocationTextField({
  ref,
  label,
  value,
  error,
  onChange,
}: LocationTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      ref={ref}
      label={label}
      placeholder={t('location.textExample')}
      autoComplete="street-address"
      maxLength={createAddressBodyTextMax}
      value={value.place.text}
      error={error}
      onChangeText={text => onChange({ source: value.source, place: { ...value.place, text } })}
    />
  );
}
