import type { Tone } from '../../src/shared/services';
import type { TestPhone } from './testPhone';

/** Every tone played so far, in order. */
export function getTones({ fakes }: TestPhone): Tone[] {
  return fakes.sound.playedTones.map(({ tone }) => tone);
}
