import Ambulance from 'lucide-react-native/icons/ambulance';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cross from 'lucide-react-native/icons/cross';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { MapPin } from '../../services/platform/types';
import { colors } from '../../styles/theme';
import { Tile } from '../common/IconTile';

const markers = {
  provider: { icon: Cross, fill: colors.primary },
  selected: { icon: Cross, fill: colors.text },
  pickup: { icon: CircleDot, fill: colors.primaryDark },
  destination: { icon: MapPinIcon, fill: colors.danger },
  taxi: { icon: CarTaxiFront, fill: colors.primary },
  ambulance: { icon: Ambulance, fill: colors.primary },
};

const OutlinedTile = styled(Tile)`
  border: 3px solid ${colors.surface};
  border-radius: 13px;
`;

/** The picture of a pin, which each map implementation centres on its position. */
export function MapMarker({ kind }: Pick<MapPin, 'kind'>): ReactElement {
  const { icon: MarkerIcon, fill } = markers[kind];
  return (
    <OutlinedTile $size={44} $fill={fill}>
      <MarkerIcon size={20} color={colors.onPrimary} />
    </OutlinedTile>
  );
}
