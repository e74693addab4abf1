import type { LicenceEntry } from './collectLicences';

/**
 * What ships without an npm package of its own: the icon font, and the libraries that Gradle and
 * CocoaPods fetch for the build files of the app and its dependencies.
 */
const LICENCES_BY_NAME = {
  'Android Maps Utils': 'Apache-2.0',
  'AndroidX and Material Components': 'Apache-2.0',
  Boost: 'BSL-1.0',
  'double-conversion': 'BSD-3-Clause',
  EventBus: 'Apache-2.0',
  fast_float: 'MIT',
  fbjni: 'Apache-2.0',
  fmt: 'MIT',
  Folly: 'Apache-2.0',
  Fresco: 'MIT',
  glog: 'BSD-3-Clause',
  'Google Maps iOS Utils': 'Apache-2.0',
  'Google Maps SDK': 'Google Maps Platform Terms of Service',
  'Google Play services': 'Android Software Development Kit License',
  Guava: 'Apache-2.0',
  Hermes: 'MIT',
  Kotlin: 'Apache-2.0',
  'Material Design Icons by Pictogrammers': 'Apache-2.0',
  'OkHttp and Okio': 'Apache-2.0',
  SocketRocket: 'BSD-3-Clause',
  SoLoader: 'Apache-2.0',
  TOCropViewController: 'MIT',
  uCrop: 'Apache-2.0',
  Yoga: 'MIT',
};

export const NATIVE_LIBRARIES: LicenceEntry[] = Object.entries(LICENCES_BY_NAME).map(
  ([name, licence]) => ({ name, licence, text: null }),
);
