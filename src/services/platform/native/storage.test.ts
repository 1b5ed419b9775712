import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

it('opens the database under the name that installed apps use', () => {
  openStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('wanza');
});
