import { writeFileSync } from 'node:fs';

import type { Tone } from '../../src/shared/services/alerts';

interface Note {
  startS: number;
  durationS: number;
  frequencyHz: number;
}

interface ToneDefinition {
  /** The exponential decay rate per second: 0 is a steady beep, 6 a chime. */
  decayRate: number;
  notes: Note[];
}

const OUTPUT_DIRECTORY = 'src/assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_SAMPLE = 0.9 * 0x7fff;
/** Car Bluetooth drops about the first 0.5 s while its audio link resumes. */
const LEADING_SILENCE_S = 0.8;
/** A note that starts or ends at full amplitude clicks. */
const FADE_S = 0.012;
/** The overtones carry the tone over road noise on a small speaker. */
const HARMONIC_AMPLITUDES = [1, 0.35, 0.18];

/** The tones differ in contour and rhythm, so a driver can tell them apart without looking. */
const TONE_DEFINITIONS: Record<Tone, ToneDefinition> = {
  // Two rising chimes.
  checkpoint: {
    decayRate: 4,
    notes: [
      { startS: 0, durationS: 0.16, frequencyHz: 988 },
      { startS: 0.14, durationS: 0.28, frequencyHz: 1480 },
      { startS: 0.46, durationS: 0.16, frequencyHz: 988 },
      { startS: 0.6, durationS: 0.4, frequencyHz: 1480 },
    ],
  },
  // Five fast beeps at one pitch.
  overspeed: {
    decayRate: 0,
    notes: [0, 0.14, 0.28, 0.42, 0.56].map(startS => ({
      startS,
      durationS: 0.09,
      frequencyHz: 1976,
    })),
  },
  // Three slow, falling notes.
  hazard: {
    decayRate: 2,
    notes: [
      { startS: 0, durationS: 0.32, frequencyHz: 880 },
      { startS: 0.34, durationS: 0.32, frequencyHz: 740 },
      { startS: 0.68, durationS: 0.55, frequencyHz: 622 },
    ],
  },
};

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getNoteSample(note: Note, decayRate: number, timeS: number): number {
  const elapsedS = timeS - note.startS;
  if (elapsedS < 0 || elapsedS > note.durationS) {
    return 0;
  }
  const fade = Math.min(1, elapsedS / FADE_S, (note.durationS - elapsedS) / FADE_S);
  const phase = 2 * Math.PI * note.frequencyHz * elapsedS;
  const harmonics = HARMONIC_AMPLITUDES.map(
    (amplitude, index) => amplitude * Math.sin((index + 1) * phase),
  );
  return fade * Math.exp(-decayRate * elapsedS) * sumValues(harmonics);
}

function synthesizeSamples({ notes, decayRate }: ToneDefinition): number[] {
  const endS = Math.max(...notes.map(note => note.startS + note.durationS));
  const sampleCount = Math.ceil((LEADING_SILENCE_S + endS) * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ - LEADING_SILENCE_S;
    return sumValues(notes.map(note => getNoteSample(note, decayRate, timeS)));
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map(sample => Math.round((sample / peak) * PEAK_SAMPLE));
}

/** Mono 16-bit PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

export function generateTones(): void {
  for (const [tone, definition] of Object.entries(TONE_DEFINITIONS)) {
    writeFileSync(
      `${OUTPUT_DIRECTORY}/${tone}_alert.wav`,
      encodeWav(synthesizeSamples(definition)),
    );
  }
}
