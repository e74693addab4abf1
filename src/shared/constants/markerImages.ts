import type { CheckpointKind } from '../api/types';
import type { EventKind } from '../utils/eventKind';

/** The limits that have an image. Any other limit is drawn as a sign without a number. */
export const MARKER_LIMITS_KMH = [40, 50, 60, 70, 80, 90, 100, 110, 120, 130] as const;

export type LimitedCheckpointKind = Exclude<CheckpointKind, 'average_end'>;

/** An image that also has a larger `_selected` version. */
export type ItemImageName =
  | `event_${EventKind}`
  | `event_${EventKind}_outdated`
  | `checkpoint_${CheckpointKind}`
  | `checkpoint_${LimitedCheckpointKind}_${(typeof MARKER_LIMITS_KMH)[number]}`
  | 'camera'
  | 'service_area';

export const MARKER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9] as const;

/** A badge that is drawn over the corner of an event's marker. `count_many` reads "9+". */
export type CountImageName = `count_${(typeof MARKER_COUNTS)[number] | 'many'}`;

export function getCountImageName(count: number): CountImageName {
  return `count_${MARKER_COUNTS.find(candidate => candidate === count) ?? 'many'}`;
}

/** The name of a PNG file in src/assets/markers, which scripts/assets/generateMarkers.ts draws. */
export type MarkerImageName =
  ItemImageName | `${ItemImageName}_selected` | CountImageName | 'driver_arrow' | 'driver_dot';

export const MARKER_DIAMETERS_DP = { event: 32, regular: 27, selected: 46 } as const;

const IMAGE_SIZE_DP = 48;
const SELECTED_IMAGE_SIZE_DP = 72;

/** Images are square. Their transparent margin makes the touch target larger than the disc. */
export function getMarkerImageSizeDp(name: MarkerImageName): number {
  return name.endsWith('_selected') ? SELECTED_IMAGE_SIZE_DP : IMAGE_SIZE_DP;
}
