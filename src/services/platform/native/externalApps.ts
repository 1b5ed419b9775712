import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps } from '../types';

export const externalApps: ExternalApps = {
  callPhone: phone => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`),
  openMap({ lat, lng }) {
    const point = `${lat},${lng}`;
    return Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
    );
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
