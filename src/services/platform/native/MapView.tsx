import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { type LatLng, Marker, type Region } from 'react-native-maps';
import { MapMarker } from '../../../components/location/MapMarker';
import type { Coordinates, MapViewProps } from '../types';

/** About 1 km, so that a single point shows its neighbourhood. */
const MIN_SPAN_DEGREES = 0.01;
/** Leaves a margin for the markers at the edges. */
const SPAN_FACTOR = 1.6;
const MARKER_CENTER = { x: 0.5, y: 0.5 };

function fitAxis(values: number[]): [center: number, span: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * SPAN_FACTOR, MIN_SPAN_DEGREES)];
}

function fitRegion(points: Coordinates[]): Region {
  const [latitude, latitudeDelta] = fitAxis(points.map(point => point.lat));
  const [longitude, longitudeDelta] = fitAxis(points.map(point => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function MapView({
  pins,
  focusPoints,
  topInset = 0,
  bottomInset = 0,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  // Google Maps throws when it is padded before it has loaded, or moved while it has no visible area.
  const isReady = isLoaded && height > topInset + bottomInset;
  const region = fitRegion(focusPoints);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) {
      map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, topInset, bottomInset, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handleMapPress(coordinate: LatLng): void {
    onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMap
      ref={map}
      initialRegion={region}
      mapPadding={isReady ? { top: topInset, right: 0, bottom: bottomInset, left: 0 } : undefined}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsLoaded(true)}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') {
          handleMapPress(coordinate);
        }
      }}
      // Google Maps reports a press on a landmark's icon or name here instead of in onPress.
      onPoiClick={event => handleMapPress(event.nativeEvent.coordinate)}
      style={styles.map}
    >
      {pins.map(({ id, kind, label, lat, lng }) => (
        // Android draws a marker into a bitmap, so a new kind needs a new marker.
        <Marker
          key={`${id}:${kind}`}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={MARKER_CENTER}
          zIndex={kind === 'provider' ? 0 : 1}
          title={onPinPress ? undefined : label}
          accessibilityLabel={label}
          stopPropagation
          onPress={() => onPinPress?.(id)}
        >
          <MapMarker kind={kind} />
        </Marker>
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
