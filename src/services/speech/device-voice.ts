import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Voice } from './voice';

let screenReaderOn = false;
let announcing: { text: string; onEnd: () => void } | undefined;

function setScreenReader(on: boolean): void {
  screenReaderOn = on;
  if (on) Speech.stop();
}

/** The screen reader when one is running, else the phone's own voice. Never both. */
export const deviceVoice: Voice = {
  speak({ text, interrupts, aloud }, onEnd) {
    if (screenReaderOn) {
      announcing = { text, onEnd };
      if (interrupts) AccessibilityInfo.announceForAccessibility(text);
      // On iOS this waits for whatever the rider is having read. Android ignores the option.
      else AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else if (aloud) {
      // expo-speech queues, and the announcer has already decided that this goes now.
      Speech.stop();
      Speech.speak(text, { language: 'en-US', onDone: onEnd, onError: onEnd });
    } else onEnd();
  },

  stop: () => void Speech.stop(),
  reportsEnd: () => !screenReaderOn || Platform.OS === 'ios',
  sharesScreenReader: () => screenReaderOn,

  connect() {
    AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader, () => {});
    const subscriptions = [
      AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader),
      AccessibilityInfo.addEventListener('announcementFinished', ({ announcement }) => {
        if (announcement === announcing?.text) announcing.onEnd();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
