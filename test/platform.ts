import { Platform } from 'react-native';

const defaultOS = Platform.OS;

afterEach(() => {
  Platform.OS = defaultOS;
});

/** Sets Platform.OS until the end of the test. */
export function setPlatform(os: 'android' | 'ios') {
  Platform.OS = os;
}
