import Bugsnag from '@bugsnag/react-native';
import Config from 'react-native-config';
import { buildUser } from '../../../../dev/fake-api/fixtures/users';
import { startCrashReporter } from './crashReporter';

jest.mock('react-native-config', () => ({}));
jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  addMetadata: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('does not start Bugsnag without a key', () => {
  Config.BUGSNAG_API_KEY = '';

  startCrashReporter();

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it("passes only the user's id and role", () => {
  Config.BUGSNAG_API_KEY = 'key';
  const user = buildUser('client');

  startCrashReporter().setUser(user);

  expect(Bugsnag.setUser).toHaveBeenCalledWith(user.id);
  expect(Bugsnag.addMetadata).toHaveBeenCalledWith('account', { role: 'client' });
});
