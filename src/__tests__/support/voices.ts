// VoiceOver, TalkBack and expo-speech: each takes time to speak, and reports an end as the real one does.
import { Platform } from 'react-native';

import { phone } from './phone';
import { nativeTimeout } from './timers';

function startNext(voice) {
  const [line] = phone.saying[voice];
  if (!line) return;
  nativeTimeout(
    () => {
      if (phone.saying[voice][0] !== line) return;
      phone.heardOut.push(phone.saying[voice].shift().text);
      startNext(voice);
      line.onEnd(true);
    },
    400 + 65 * line.text.length,
  );
}

function enqueue(voice, line) {
  if (phone.saying[voice].push(line) === 1) startNext(voice);
}

function cutOff(voice) {
  for (const line of phone.saying[voice].splice(0)) queueMicrotask(() => line.onEnd(false));
}

export function cutOffScreenReader(evenHighPriority) {
  if (evenHighPriority || !phone.saying.screenReader[0]?.high) cutOff('screenReader');
}

/** TalkBack is taken at its least helpful: it never interrupts, and reports no end. */
export function announce(text, { queue = false, priority = 'default' } = {}) {
  const ios = Platform.OS === 'ios';
  const high = ios && priority === 'high';
  phone.announced.push(text);
  if (!phone.screenReader || phone.appState !== 'active') return;
  if (ios && !queue) cutOffScreenReader(high);
  const onEnd = (success) =>
    ios && phone.events.emit('announcementFinished', { announcement: text, success });
  enqueue('screenReader', { text, high, onEnd });
}

export const speech = {
  speak(text, { onDone, onStopped }) {
    phone.ownVoice.push(text);
    const { active, playsInSilentMode } = phone.audio;
    if (Platform.OS === 'ios' && phone.appState === 'background' && !(active && playsInSilentMode)) return;
    enqueue('ownVoice', { text, onEnd: (finished) => (finished ? onDone : onStopped)?.() });
  },
  stop: async () => cutOff('ownVoice'),
};
