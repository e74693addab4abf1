import { Linking, Platform } from 'react-native';

import { linking } from './linking';

const openUrl = jest.spyOn(Linking, 'openURL');

it('dials through a tel: URL', async () => {
  await linking.dialNumber('112');

  expect(openUrl).toHaveBeenLastCalledWith('tel:112');
});

it('rejects when no app handles the link', async () => {
  openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linking.dialNumber('112')).rejects.toThrow('No Activity');
});

it.each([
  ['android', 'geo:45.5,9.25?q=45.5,9.25(Fuel%20%26%20Go%20%28North%29)'],
  ['ios', 'https://maps.apple.com/?daddr=45.5,9.25&dirflg=d'],
] as const)('on %s, opens navigation with %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linking.openNavigation({ lat: 45.5, lng: 9.25, name: 'Fuel & Go (North)' });

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
