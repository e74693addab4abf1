import { SECOND_MS } from '../../src/shared/constants/units';
import type { Tone } from '../../src/shared/services';
import type { TestPhone } from './testPhone';

/** Every tone played so far, in order. */
export function getTones({ fakes }: TestPhone): Tone[] {
  return fakes.sound.playedTones.map(({ tone }) => tone);
}

/** The time of each request for `path`, in seconds after the first. */
export function getRequestTimesS({ server }: TestPhone, path: string): number[] {
  const timesMs = server.getRequests(path).map(request => request.receivedAtMs);
  return timesMs.map(timeMs => (timeMs - timesMs[0]!) / SECOND_MS);
}
