import { useImperativeHandle } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import type {
  CameraViewProps,
  DateTimePickerProps,
  MapViewProps,
} from '../src/services/platform/types';

const mapPressPosition = { lat: 9.01, lng: 38.76 };

export function FakeCamera({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => ({
      uri: 'file:///capture.jpg',
      name: 'capture.jpg',
      contentType: 'image/jpeg',
    }),
  }));
  return null;
}

/** Changing the text of the "date picker" or "time picker" input confirms that value. */
export function FakeDateTimePicker({ isOpen, mode, onConfirm }: DateTimePickerProps) {
  return isOpen ? <TextInput aria-label={`${mode} picker`} onChangeText={onConfirm} /> : null;
}

export function FakeMap({ pins, onPinPress, onMapPress }: MapViewProps) {
  return (
    <View>
      <Pressable
        accessible={false}
        aria-label="map"
        onPress={() => onMapPress?.(mapPressPosition)}
      />
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          accessible={onPinPress !== undefined}
          role="button"
          aria-label={`pin: ${pin.label}`}
          aria-valuetext={`${pin.lat},${pin.lng}`}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}
