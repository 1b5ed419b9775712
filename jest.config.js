// A zone west of UTC exposes any date that depends on the device's time zone.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-redux',
  '@reduxjs',
  'immer',
  'redux-persist/es',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Monday at 08:00 in Addis Ababa. findBy and waitFor advance this clock.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-11T05:00:00Z') },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 120000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};
