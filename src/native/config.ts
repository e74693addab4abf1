import { Platform } from 'react-native';
import Config from 'react-native-config';

export function getApiBaseUrl(): string {
  const url = Config.API_BASE_URL ?? '';
  if (!/^https?:\/\/./.test(url)) {
    throw new Error(
      `API_BASE_URL must be an HTTP or HTTPS URL, but is "${url}". Set it in .env and rebuild.`,
    );
  }
  return url.replace(/\/+$/, '');
}

/** The Google Maps SDK crashes the app when a map is mounted without a key. */
export function hasMapsKey(): boolean {
  const key = Platform.OS === 'ios' ? Config.MAPS_API_KEY_IOS : Config.MAPS_API_KEY_ANDROID;
  return Boolean(key);
}
