import * as Speech from 'expo-speech';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { speakingTimeMs } from '@/core/models/speech';

import { interrupts, type Utterance, type Voice } from './voice';

interface Speaking {
  utterance: Utterance;
  onEnd: (heardOut: boolean) => void;
  byScreenReader: boolean;
}

/** On Android, expo-speech takes the whole tag for a language, and would fall back to the phone's own. */
const language = Platform.OS === 'android' ? 'en' : 'en-US';

let screenReaderOn = false;
let speaking: Speaking | undefined;
let estimatedEnd: ReturnType<typeof setTimeout> | undefined;

/** A screen reader may drop the announcements of an app that is locked, covered or behind another. */
const usesScreenReader = (): boolean => screenReaderOn && AppState.currentState === 'active';

function stop(): void {
  clearTimeout(estimatedEnd);
  // A voice that cannot be stopped finishes its sentence, and the next one follows it.
  if (speaking?.byScreenReader === false) Speech.stop().catch(() => {});
  speaking = undefined;
}

function end(ended: Speaking, heardOut: boolean): void {
  if (speaking !== ended) return;
  speaking = undefined;
  ended.onEnd(heardOut);
}

function speak(utterance: Utterance, onEnd: Speaking['onEnd']): void {
  stop();
  const { text, priority, aloud } = utterance;
  const started = { utterance, onEnd, byScreenReader: usesScreenReader() };
  const onDone = (): void => end(started, true);
  const onCutOff = (): void => end(started, false);
  speaking = started;
  if (started.byScreenReader) {
    // Android ignores both options. From iOS 17, a touch cannot cut off high priority.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: !interrupts(priority),
      ...(priority === 'urgent' && { priority: 'high' }),
    });
    if (Platform.OS === 'android') estimatedEnd = setTimeout(onDone, speakingTimeMs(text));
  } else if (aloud) Speech.speak(text, { language, onDone, onStopped: onCutOff, onError: onCutOff });
  else onDone();
}

/** Locking the phone cuts the screen reader off, so the phone's voice starts that sentence again. */
function takeOver(): void {
  if (speaking?.byScreenReader && !usesScreenReader()) speak(speaking.utterance, speaking.onEnd);
}

function setScreenReader(on: boolean): void {
  screenReaderOn = on;
  takeOver();
}

/** The screen reader while one is running and the app is in front, else the phone's own voice. */
export const deviceVoice: Voice = {
  speak,
  stop,
  canInterrupt: () => Platform.OS === 'ios' || !(speaking?.byScreenReader ?? usesScreenReader()),
  sharesScreenReader: usesScreenReader,

  connect() {
    AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader, () => {});
    const subscriptions = [
      AppState.addEventListener('change', takeOver),
      AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader),
      AccessibilityInfo.addEventListener('announcementFinished', ({ announcement, success }) => {
        if (speaking?.byScreenReader && announcement === speaking.utterance.text) end(speaking, success);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
