import { Linking } from 'react-native';
import { setPlatform } from '../../../../test/platform';
import { externalApps } from './externalApps';

it('dials a formatted number without its spaces', async () => {
  await externalApps.callPhone('+251 91 123 4567');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+251911234567');
});

it.each([
  ['android', 'geo:9,38.75?q=9,38.75'],
  ['ios', 'https://maps.apple.com/?daddr=9,38.75'],
] as const)('opens the maps app on %s', async (os, expectedUrl) => {
  setPlatform(os);

  await externalApps.openMap({ lat: 9, lng: 38.75 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
