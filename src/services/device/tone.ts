import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import arrivalSound from '../../../assets/arrival.wav';

/** Neither function throws. */
export interface Tone {
  play(): void;
  release(): void;
}

/** The arrival is also spoken and shown, so a sound that fails needs no message and must stop nothing. */
function ignoringFailure<T>(action: () => T): T | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}

/** The session mixes with other apps, so it is left open for the words that end the walk. */
async function openAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
  await setIsAudioActiveAsync(true);
}

/** Loads the arrival tone ahead of time, and lets it and the phone's voice sound when silenced or locked. */
export function loadArrivalTone(): Tone {
  // Android needs no session, and setting a mode there switches the speakerphone on.
  if (Platform.OS === 'ios') openAudioSession().catch(() => {});
  // Closing the session after the tone would cut off the notice that follows it.
  const player = ignoringFailure(() => createAudioPlayer(arrivalSound, { keepAudioSessionActive: true }));
  return {
    play: () => ignoringFailure(() => player?.play()),
    release: () =>
      ignoringFailure(() => {
        // `remove` only takes the player off the library's list.
        player?.remove();
        player?.release();
      }),
  };
}
