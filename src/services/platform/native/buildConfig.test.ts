import Config from 'react-native-config';
import { setPlatform } from '../../../../test/platform';
import { isMapAvailable, readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readBuildConfig()).toEqual({ apiUrl: 'https://api.example.com' });
});

it('names API_URL when it is missing', () => {
  Config.API_URL = undefined;

  expect(readBuildConfig).toThrow('API_URL is not set');
});

it.each([
  { os: 'android', key: '', expected: false },
  { os: 'android', key: 'key', expected: true },
  { os: 'ios', key: '', expected: true },
] as const)(
  'reports map availability $expected on $os with key "$key"',
  ({ os, key, expected }) => {
    setPlatform(os);
    Config.GOOGLE_MAPS_API_KEY = key;

    expect(isMapAvailable()).toBe(expected);
  },
);
