/* global AudioContext, GainNode, OscillatorNode */
export const ALARM_SOUND = { type: 'square', frequenciesHz: [880, 660, 880, 660] };
export const FAILURE_SOUND = { type: 'sawtooth', frequenciesHz: [330, 220] };
export const REPORT_SOUND = { type: 'sine', frequenciesHz: [1047] };

const TONE_DURATION_S = 0.3;
const TONE_GAIN = 0.25;

const audioContext = new AudioContext();

/** Browsers block audio until the user interacts with the page; `button` shows meanwhile. */
export function connectSoundButton(button) {
  const updateButton = () => {
    button.hidden = audioContext.state === 'running';
  };
  audioContext.addEventListener('statechange', updateButton);
  document.addEventListener('click', () => audioContext.resume());
  updateButton();
}

/** Returns whether the browser allowed it. */
export function playSound({ type, frequenciesHz }) {
  // A suspended context would queue the tones and play them all at once later.
  if (audioContext.state !== 'running') {
    return false;
  }
  const gain = new GainNode(audioContext, { gain: TONE_GAIN });
  gain.connect(audioContext.destination);
  frequenciesHz.forEach((frequency, index) => {
    const oscillator = new OscillatorNode(audioContext, { type, frequency });
    const startTimeS = audioContext.currentTime + index * TONE_DURATION_S;
    oscillator.connect(gain);
    oscillator.start(startTimeS);
    oscillator.stop(startTimeS + TONE_DURATION_S);
  });
  return true;
}
