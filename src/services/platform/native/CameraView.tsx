import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import { useIsForeground } from '../../../hooks/useIsForeground';
import type { CameraViewProps } from '../types';
import { saveAsJpeg } from './photoEncoding';

export function CameraView({ ref, onError }: CameraViewProps): ReactElement {
  const isForeground = useIsForeground();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        // toImageAsync applies the photo's orientation.
        return await saveAsJpeg(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      device="back"
      isActive={isForeground}
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
