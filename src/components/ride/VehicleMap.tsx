import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useServices } from '../../contexts/RuntimeContext';
import type { VehicleType } from '../../services/api';
import type { Coordinates, MapPin } from '../../services/platform/types';
import { colors, radii } from '../../styles/theme';
import { MapMarker } from '../location/MapMarker';

/** About 220 m. The camera follows a moving vehicle in such steps, so the user can pan in between. */
const FOCUS_STEP_DEGREES = 0.002;
const MIN_MAP_HEIGHT = 120;
const RING_RADII = [56, 104, 156, 214];

function snapToFocusStep({ lat, lng }: Coordinates): Coordinates {
  const roundToGrid = (degrees: number): number =>
    Math.round(degrees / FOCUS_STEP_DEGREES) * FOCUS_STEP_DEGREES;
  return { lat: roundToGrid(lat), lng: roundToGrid(lng) };
}

interface VehicleMapProps {
  vehicleType: VehicleType;
  pins: MapPin[];
  /** What the map shows while it has no pin. */
  defaultCenter?: Coordinates;
  /** Floats over the top of the map. */
  children?: ReactNode;
}

/** Fills the space above a MapPanel. Without a map or a position it draws the vehicle inside rings. */
export function VehicleMap({
  vehicleType,
  pins,
  defaultCenter,
  children,
}: VehicleMapProps): ReactElement {
  const { MapView } = useServices();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const focusPoints = pins.length === 0 && defaultCenter ? [defaultCenter] : pins;
  return (
    <View style={styles.area}>
      <View
        style={styles.overlay}
        onLayout={event => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
      {MapView && focusPoints.length > 0 ? (
        <View
          style={[
            styles.map,
            { marginTop: -overlayHeight, minHeight: overlayHeight + MIN_MAP_HEIGHT },
          ]}
        >
          <MapView
            pins={pins}
            focusPoints={focusPoints.map(snapToFocusStep)}
            topInset={overlayHeight}
            bottomInset={radii.sheet}
          />
        </View>
      ) : (
        <View aria-hidden style={styles.drawing}>
          <VehicleRings vehicleType={vehicleType} />
        </View>
      )}
    </View>
  );
}

function VehicleRings({ vehicleType }: { vehicleType: VehicleType }): ReactElement {
  const size = 2 * Math.max(...RING_RADII);
  return (
    <>
      <Svg width={size} height={size} style={styles.rings}>
        {RING_RADII.map(radius => (
          <Circle key={radius} cx="50%" cy="50%" r={radius} fill={colors.accent} opacity={0.08} />
        ))}
      </Svg>
      <MapMarker kind={vehicleType} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.primaryTint },
  overlay: { zIndex: 1 },
  map: { flexGrow: 1 },
  drawing: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: radii.sheet,
  },
  rings: { position: 'absolute' },
});
