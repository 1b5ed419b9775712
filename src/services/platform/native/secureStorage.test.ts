import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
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
