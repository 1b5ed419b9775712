/** Returns a mock of a react-native-nitro-image Image, whose resizeAsync resolves with the same mock. */
export function createFakeImage(width: number, height: number) {
  const image = {
    width,
    height,
    resizeAsync: jest.fn(),
    saveToFileAsync: jest.fn(),
    dispose: jest.fn(),
  };
  image.resizeAsync.mockResolvedValue(image);
  return image;
}
