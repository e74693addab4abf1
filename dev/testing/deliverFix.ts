import { MAX_OUTLIER_COUNT } from '../../src/domain/tracking/fixHistory';
import type { Fix } from '../../src/shared/types/geo';
import type { AppStore } from '../../src/store/appStore';
import type { FakeLocation } from '../fakes/location';

/** Emits `fix`, and repeats it while tracking discards it as an outlier, so that a car can jump. */
export function deliverFix(location: FakeLocation, { tracking }: AppStore, fix: Fix): void {
  const { lastFix: previousFix } = tracking.getState();
  const isInOrder = fix.timestampMs > (previousFix?.timestampMs ?? -Infinity);
  const maxCount = isInOrder ? MAX_OUTLIER_COUNT + 1 : 1;
  for (let count = 0; count < maxCount && tracking.getState().lastFix !== fix; count += 1) {
    location.emitFix(fix);
  }
}
