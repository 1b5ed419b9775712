import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createFakeImage } from '../../../../test/fakeImage';
import type { CameraHandle } from '../types';
import { CameraView } from './CameraView';

const mockPhoto = { toImageAsync: jest.fn(), dispose: jest.fn() };

jest.mock('react-native-blob-util', () => require('../../../../test/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: () => ({ capturePhoto: async () => mockPhoto }),
}));

function capturePhoto() {
  const camera = createRef<CameraHandle>();
  render(<CameraView ref={camera} onError={jest.fn()} />);
  return camera.current!.capturePhoto();
}

beforeEach(() => jest.clearAllMocks());

it('scales a photo down to 1600 px on its longer side', async () => {
  const image = createFakeImage(3024, 4032);
  mockPhoto.toImageAsync.mockResolvedValue(image);

  await capturePhoto();

  expect(image.resizeAsync).toHaveBeenCalledWith(1200, 1600);
});

it("frees the camera's buffer when the conversion fails", async () => {
  mockPhoto.toImageAsync.mockRejectedValue(new Error('out of memory'));

  await expect(capturePhoto()).rejects.toThrow('out of memory');

  expect(mockPhoto.dispose).toHaveBeenCalled();
});
