import { Linking, Platform } from 'react-native';

import type { LinkingService } from '../shared/services';

/** Parentheses delimit the label of a geo: URI, and `encodeURIComponent` leaves them unescaped. */
function encodeGeoLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export const linking: LinkingService = {
  dialNumber: async phoneNumber => {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
  openNavigation: async ({ lat, lng, name }) => {
    const point = `${lat},${lng}`;
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
        : `geo:${point}?q=${point}(${encodeGeoLabel(name)})`,
    );
  },
};
