import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads null from an empty keychain', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secureStorage.read()).toBeNull();
});

it('writes a value that stays readable while the screen is locked', async () => {
  await secureStorage.write('tokens');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'tokens',
    expect.objectContaining({ accessible: 'afterFirstUnlock', storage: 'noAuthentication' }),
  );
});

it('clears only after an earlier write has finished', async () => {
  const finishedOperations: string[] = [];
  (setGenericPassword as jest.Mock).mockImplementation(async () => {
    await jest.advanceTimersByTimeAsync(100);
    finishedOperations.push('write');
  });
  (resetGenericPassword as jest.Mock).mockImplementation(() => finishedOperations.push('clear'));

  await Promise.all([secureStorage.write('tokens'), secureStorage.clear()]);

  expect(finishedOperations).toEqual(['write', 'clear']);
});
