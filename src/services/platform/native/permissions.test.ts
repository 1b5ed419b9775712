import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { setPlatform } from '../../../../test/platform';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } = PERMISSIONS.ANDROID;
const requestMock = requestMultiple as jest.Mock;

beforeEach(() => setPlatform('android'));

it('requests fine and coarse location together', async () => {
  await permissions.request('location');

  expect(requestMock).toHaveBeenLastCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

it('reports approximate location as denied', async () => {
  requestMock.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe('denied');
});

it('reports a missing camera as blocked', async () => {
  requestMock.mockResolvedValueOnce({ [CAMERA]: 'unavailable' });

  expect(await permissions.request('camera')).toBe('blocked');
});
