import Building from 'lucide-react-native/icons/building';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDeviceOrigin } from '../../hooks/useSearchOrigin';
import { useAppDispatch } from '../../store';
import { preferencesChanged, type SearchOrigin } from '../../store/preferencesSlice';
import { MenuRow, Sheet } from '../common';
import { AreaList } from '../location/AreaList';
import { CurrentLocationRow } from '../location/CurrentLocationRow';
import { CityForm } from './CityForm';

interface OriginPickerProps {
  /** Asks for the device's position without waiting for a tap. */
  locatesOnMount?: boolean;
  onSelected?(): void;
}

/** Sets the search origin to the device's position, a bundled area or a typed city. */
export function OriginPicker({ locatesOnMount, onSelected }: OriginPickerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAreaListOpen, setIsAreaListOpen] = useState(false);

  function selectOrigin(searchOrigin: SearchOrigin): void {
    dispatch(preferencesChanged({ searchOrigin }));
    setIsAreaListOpen(false);
    onSelected?.();
  }

  return (
    <>
      <CurrentLocationRow
        locatesOnMount={locatesOnMount}
        isOtherPickerOpen={isAreaListOpen}
        onLocated={position => selectOrigin(createDeviceOrigin(position))}
      />
      <CityForm onSubmit={city => selectOrigin({ kind: 'city', city })} />
      <MenuRow
        icon={Building}
        title={t('location.area')}
        subtitle={t('location.areaHint')}
        onPress={() => setIsAreaListOpen(true)}
      />
      {isAreaListOpen && (
        <Sheet title={t('location.area')} onClose={() => setIsAreaListOpen(false)}>
          <AreaList
            onSelect={({ lat, lng }) => selectOrigin({ kind: 'area', position: { lat, lng } })}
          />
        </Sheet>
      )}
    </>
  );
}

export function OriginSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('search.origin.title')} onClose={onClose}>
      <OriginPicker onSelected={onClose} />
    </Sheet>
  );
}
