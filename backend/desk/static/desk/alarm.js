/* global AudioContext, GainNode, OscillatorNode */
const TONE_FREQUENCIES_HZ = [880, 660, 880, 660];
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

export function playAlarm() {
  // A suspended context would queue the tones and play them all at once later.
  if (audioContext.state !== 'running') {
    return;
  }
  const gain = new GainNode(audioContext, { gain: TONE_GAIN });
  gain.connect(audioContext.destination);
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const oscillator = new OscillatorNode(audioContext, { type: 'square', frequency });
    const startTimeS = audioContext.currentTime + index * TONE_DURATION_S;
    oscillator.connect(gain);
    oscillator.start(startTimeS);
    oscillator.stop(startTimeS + TONE_DURATION_S);
  });
}
