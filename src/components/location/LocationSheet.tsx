import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useListAddresses } from '../../services/api';
import { MenuRow, Sheet } from '../common';
import { AreaList } from './AreaList';
import { CurrentLocationRow } from './CurrentLocationRow';
import {
  createLocationChoice,
  createSavedLocationChoice,
  type LocationChoice,
} from './locationChoice';
import { MapPinModal } from './MapPinModal';

interface LocationSheetProps {
  title: string;
  value?: LocationChoice;
  /** Pass false when signed out, or when the form edits a saved address. */
  offersSavedAddresses?: boolean;
  onChange(choice: LocationChoice): void;
  onClose(): void;
}

/** Offers the current location, saved addresses, a map pin and the bundled areas. */
export function LocationSheet({
  title,
  value,
  offersSavedAddresses = true,
  onChange,
  onClose,
}: LocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const addresses = useListAddresses({ query: { enabled: offersSavedAddresses } });
  const [view, setView] = useState<'sources' | 'map' | 'areas'>('sources');
  // Text that the user typed survives a change of position; a saved address's text does not.
  const typedText = value?.savedAddress ? '' : value?.place.text;

  function selectLocation(choice: LocationChoice): void {
    onChange(choice);
    onClose();
  }

  if (view === 'areas') {
    return (
      <Sheet title={t('location.area')} onClose={onClose}>
        <AreaList
          onSelect={area => selectLocation(createLocationChoice('area', area, typedText))}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <CurrentLocationRow
        isOtherPickerOpen={view === 'map'}
        onLocated={position => selectLocation(createLocationChoice('device', position, typedText))}
      />
      {offersSavedAddresses &&
        addresses.data?.items.map(address => (
          <MenuRow
            key={address.id}
            icon={House}
            title={address.label}
            subtitle={address.text}
            onPress={() => selectLocation(createSavedLocationChoice(address))}
          />
        ))}
      {MapView && (
        <MenuRow icon={MapPin} title={t('location.map')} onPress={() => setView('map')} />
      )}
      <MenuRow
        icon={Building}
        title={t('location.area')}
        subtitle={t('location.areaHint')}
        onPress={() => setView('areas')}
      />
      {MapView && view === 'map' && (
        <MapPinModal
          MapView={MapView}
          initialPlace={value?.place}
          onConfirm={position => selectLocation(createLocationChoice('pin', position, typedText))}
          onClose={() => setView('sources')}
        />
      )}
    </Sheet>
  );
}
