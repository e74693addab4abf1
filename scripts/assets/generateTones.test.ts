import { readdirSync, readFileSync } from 'node:fs';

const SOUND_DIRECTORY = 'src/assets/sounds';
const HEADER_BYTES = 44;
const BYTE_RATE_OFFSET = 28;
const BLUETOOTH_DELAY_S = 0.5;

it.each(readdirSync(SOUND_DIRECTORY))("%s starts after a car's Bluetooth has resumed", name => {
  const wav = readFileSync(`${SOUND_DIRECTORY}/${name}`);

  const silentByteCount = wav.subarray(HEADER_BYTES).findIndex(byte => byte !== 0);

  expect(silentByteCount / wav.readUInt32LE(BYTE_RATE_OFFSET)).toBeGreaterThan(BLUETOOTH_DELAY_S);
});
