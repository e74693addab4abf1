import { Platform } from 'react-native';
import Config from 'react-native-config';

import { getApiBaseUrl, hasMapsKey } from './config';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash from API_BASE_URL', () => {
  Config.API_BASE_URL = 'https://api.example.com/';

  expect(getApiBaseUrl()).toBe('https://api.example.com');
});

it.each([undefined, '', 'api.example.com'])('rejects the API_BASE_URL %p by name', url => {
  Config.API_BASE_URL = url;

  expect(getApiBaseUrl).toThrow('API_BASE_URL');
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('with only an Android Maps key, %s has a key: %p', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, { MAPS_API_KEY_ANDROID: 'key', MAPS_API_KEY_IOS: '' });

  expect(hasMapsKey()).toBe(expected);
});
