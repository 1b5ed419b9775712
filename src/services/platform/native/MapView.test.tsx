import { act, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../types';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));

const point = { lat: 9, lng: 38.75 };

function renderMap(props?: Partial<MapViewProps>) {
  const map = { animateToRegion: jest.fn() };
  render(<MapView pins={[]} focusPoints={[point]} {...props} />, { createNodeMock: () => map });
  return map;
}

function finishLoading() {
  act(() => {
    screen.root.props.onLayout({ nativeEvent: { layout: { height: 400 } } });
    screen.root.props.onMapReady();
  });
}

it('does not pad the map before it has loaded', () => {
  renderMap({ bottomInset: 20 });

  expect(screen.root.props.mapPadding).toBeUndefined();
});

it('pads the loaded map by its insets', () => {
  renderMap({ topInset: 80, bottomInset: 20 });

  finishLoading();

  expect(screen.root.props.mapPadding).toMatchObject({ top: 80, bottom: 20 });
});

it('shows the neighbourhood of a single point', () => {
  const map = renderMap();

  finishLoading();

  expect(map.animateToRegion).toHaveBeenCalledWith({
    latitude: 9,
    longitude: 38.75,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

it('does not move the camera while the focus points keep their values', () => {
  const map = renderMap();
  finishLoading();

  screen.rerender(<MapView pins={[]} focusPoints={[{ ...point }]} />);

  expect(map.animateToRegion).toHaveBeenCalledTimes(1);
});

it('reports the position of a press', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  screen.root.props.onPress({ nativeEvent: { coordinate: { latitude: 9, longitude: 38.75 } } });

  expect(onMapPress).toHaveBeenCalledWith(point);
});

it('reports the position of a pressed landmark', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  screen.root.props.onPoiClick({ nativeEvent: { coordinate: { latitude: 9, longitude: 38.75 } } });

  expect(onMapPress).toHaveBeenCalledWith(point);
});

it("stays light in the system's dark mode", () => {
  renderMap();

  expect(screen.root.props.userInterfaceStyle).toBe('light');
});
