import type { MarkerImageName } from '../../../src/shared/constants/markerImages';

const IMAGE_DIRECTORY = '../../../src/assets/markers';
const IMAGE_URLS = import.meta.glob<string>('../../../src/assets/markers/*@3x.png', {
  eager: true,
  import: 'default',
  query: '?url',
});

export function getMarkerUrl(image: MarkerImageName): string | undefined {
  return IMAGE_URLS[`${IMAGE_DIRECTORY}/${image}@3x.png`];
}
