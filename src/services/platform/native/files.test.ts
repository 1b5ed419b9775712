import { fakeBlobUtil, filePaths } from '../../../../test/fakeBlobUtil';
import { setPlatform } from '../../../../test/platform';
import { files } from './files';

jest.mock('react-native-blob-util', () => require('../../../../test/fakeBlobUtil').fakeBlobUtil);

const request = { url: 'https://api.example.com/uploads', headers: {} };
const pdf = { uri: 'file:///cache/a%20b.pdf', name: 'a "b".pdf', contentType: 'application/pdf' };

/** Defines the next transfer, which never finishes unless it has a status. */
function mockTransfer(status?: number) {
  const cancel = jest.fn();
  const response = new Promise((resolve, reject) => {
    cancel.mockImplementation(() => reject(new Error('canceled')));
    if (status) {
      const headers = { 'Content-Type': 'application/pdf' };
      resolve({ info: () => ({ status, headers }), text: () => '{}' });
    }
  });
  const controls = { cancel, progress: jest.fn(), uploadProgress: jest.fn() };
  fakeBlobUtil.fetch.mockReturnValueOnce(Object.assign(response, controls));
  return controls;
}

/** Resolves with the error of a download that receives no byte for 60 s. */
async function runStalledDownload() {
  mockTransfer();
  const failure = files.download({ ...request, fileName: 'a.pdf' }).catch(error => error);
  await jest.advanceTimersByTimeAsync(60_000);
  return failure;
}

beforeEach(() => filePaths.clear());

it('finds a file whose URI is encoded', async () => {
  filePaths.add('/cache/a b.pdf');

  expect(await files.exists(pdf)).toBe(true);
});

it('uploads a file whose name has quotes and whose URI is encoded', async () => {
  mockTransfer(201);

  await files.upload({ ...request, file: pdf, fields: {} });

  expect(fakeBlobUtil.fetch.mock.lastCall[3]).toMatchObject([
    { filename: 'a _b_.pdf', data: 'wrapped:/cache/a b.pdf' },
  ]);
});

it('continues a slow upload that makes progress', () => {
  const transfer = mockTransfer();
  void files.upload({ ...request, file: pdf, fields: {} });

  jest.advanceTimersByTime(50_000);
  transfer.uploadProgress.mock.lastCall[0](1, 2);
  jest.advanceTimersByTime(50_000);

  expect(transfer.cancel).not.toHaveBeenCalled();
});

it('cancels a stalled download', async () => {
  expect(await runStalledDownload()).toEqual(new Error('canceled'));
});

it('leaves no file after a stalled download', async () => {
  await runStalledDownload();

  expect([...filePaths]).toEqual([]);
});

it('leaves no file after an error response', async () => {
  mockTransfer(404);

  await files.download({ ...request, fileName: 'a.pdf' });

  expect([...filePaths]).toEqual([]);
});

it.each([
  ['a path', '../../a.pdf', '.._.._a.pdf'],
  ['a long name', `${'ው'.repeat(200)}.pdf`, `${'ው'.repeat(56)}.pdf`],
])('stores a download with %s under a safe name', async (_case, fileName, expectedName) => {
  mockTransfer(200);

  await files.download({ ...request, fileName });

  expect([...filePaths]).toEqual([`/cache/user-files/${expectedName}`]);
});

it("opens a download with the response's content type", async () => {
  setPlatform('android');
  mockTransfer(200);
  const { file } = await files.download({ ...request, fileName: 'የደም ውጤት.pdf' });

  await files.open(file);

  expect(fakeBlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    '/cache/user-files/የደም ውጤት.pdf',
    'application/pdf',
  );
});

it('deletes downloads when the cache is cleared', async () => {
  mockTransfer(200);
  await files.download({ ...request, fileName: 'a.pdf' });

  await files.clearCache();

  expect([...filePaths]).toEqual([]);
});
