import { MINUTE_MS } from '../shared/constants/units';

const MAX_FRAME_AGE_MS = 10 * MINUTE_MS;

export function isFrameStale(capturedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(capturedAt) > MAX_FRAME_AGE_MS;
}
