import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { filePaths } from '../../../../test/fakeBlobUtil';
import { createFakeImage } from '../../../../test/fakeImage';
import { pickers } from './pickers';

jest.mock('react-native-blob-util', () => require('../../../../test/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

function mockPickedImage(asset: Asset) {
  filePaths.add('/tmp/picked');
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/picked', width: 1600, ...asset }] });
}

beforeEach(() => filePaths.clear());

it('resolves with null when the user cancels the gallery', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickers.pickPhoto()).toBeNull();
});

it('moves a picked photo into the directory that signing out deletes', async () => {
  mockPickedImage({ type: 'image/jpeg' });

  await pickers.pickPhoto();

  expect([...filePaths]).toEqual([expect.stringMatching(/^\/cache\/user-files\//)]);
});

it('deletes the full-size copy that the image picker leaves on Android', async () => {
  const copyPath = '/cache/rn_image_picker_lib_temp_1.jpg';
  filePaths.add(copyPath);
  mockPickedImage({ type: 'image/jpeg' });

  await pickers.pickPhoto();

  expect(filePaths).not.toContain(copyPath);
});

it("keeps other libraries' cache files", async () => {
  filePaths.add('/cache/bugsnag/report.json');
  mockPickedImage({ type: 'image/jpeg' });

  await pickers.pickPhoto();

  expect(filePaths).toContain('/cache/bugsnag/report.json');
});

it('converts a PNG to JPEG', async () => {
  const image = createFakeImage(720, 1600);
  (Images.loadFromFileAsync as jest.Mock).mockResolvedValue(image);
  mockPickedImage({ type: 'image/png' });

  await pickers.pickPhoto();

  expect(image.saveToFileAsync).toHaveBeenCalledWith(expect.any(String), 'jpg', 70);
});

it('rejects an image that the phone cannot decode', async () => {
  mockPickedImage({ type: 'image/heic', width: -1 });

  await expect(pickers.pickPhoto()).rejects.toThrow('cannot decode');
});

it('resolves with null when the user cancels the document picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickers.pickDocument('pdf')).toBeNull();
});

it('returns a local copy of a document under its original name', async () => {
  (pick as jest.Mock).mockResolvedValue([{ uri: 'content://documents/1', name: 'ውጤት.pdf' }]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    { status: 'success', localUri: 'file:///tmp/1' },
  ]);

  expect(await pickers.pickDocument('pdf')).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\/user-files\//),
    name: 'ውጤት.pdf',
    contentType: 'application/pdf',
  });
});
