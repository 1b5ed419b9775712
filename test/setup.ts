import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => require('./fakeBottomSheet'));

configure({ asyncUtilTimeout: 3000 });

afterEach(() => jest.clearAllTimers());
