import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import arrivalSound from '../../../assets/arrival.wav';

export interface Tone {
  play(): void;
  release(): void;
}

/** Loads the arrival tone ahead of time, and lets it and the phone's voice sound in silent mode. */
export function loadArrivalTone(): Tone {
  // The arrival is also spoken and shown, so a sound that fails needs no message of its own.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => {});
  // Releasing the audio session after the tone would cut off the notice that follows it.
  const player = createAudioPlayer(arrivalSound, { keepAudioSessionActive: true });
  return { play: () => player.play(), release: () => player.remove() };
}
