import type { MouseEvent, ReactElement } from 'react';
import { MapMarker } from '../../src/components/location/MapMarker';
import type { MapViewProps } from '../../src/services/platform/types';

const MIN_SPAN_DEGREES = 0.02;
const MARGIN_FACTOR = 1.7;

function fitRange(values: number[]): { start: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return { start: (min + max - span) / 2, span };
}

/** Places the pins over drawn streets, which need no tile server. */
export function BrowserMap({
  pins,
  focusPoints,
  topInset = 0,
  bottomInset = 0,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const lat = fitRange(focusPoints.map(point => point.lat));
  const lng = fitRange(focusPoints.map(point => point.lng));

  function handleMapClick(event: MouseEvent): void {
    const box = event.currentTarget.getBoundingClientRect();
    if (event.target === event.currentTarget) {
      onMapPress?.({
        lat: lat.start + ((box.bottom - event.clientY) / box.height) * lat.span,
        lng: lng.start + ((event.clientX - box.left) / box.width) * lng.span,
      });
    }
  }

  return (
    <div className="map">
      <svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        <path d="M255 60h105v90H265zM0 330h100v90H0zM240 620h150v90H250z" fill="#d3e8d5" />
        <path
          d="M0 215 390 120M0 510l390-95M130 0l75 844M0 720l390-20"
          stroke="#fff"
          strokeWidth="11"
        />
        <path
          d="m0 65 390 100M0 345l390-55M45 0l45 844M255 0l80 844M350 0l20 844M0 600l390 30"
          stroke="#fff"
          strokeWidth="4"
        />
      </svg>
      <div
        className="map-pins"
        data-testid="map"
        style={{ top: topInset, bottom: bottomInset }}
        onClick={handleMapClick}
      >
        {pins.map(pin => (
          <div
            key={pin.id}
            role={onPinPress ? 'button' : 'img'}
            aria-label={pin.label}
            style={{
              left: `${((pin.lng - lng.start) / lng.span) * 100}%`,
              bottom: `${((pin.lat - lat.start) / lat.span) * 100}%`,
            }}
            onClick={() => onPinPress?.(pin.id)}
          >
            <MapMarker kind={pin.kind} />
          </div>
        ))}
      </div>
    </div>
  );
}
