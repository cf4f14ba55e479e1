// The test's clock. As on a phone, Android freezes the app's timers behind the lock unless a task is running.
import { Platform } from 'react-native';

import { phone } from './phone';

const overdue = new Map<unknown, () => void>();
let unfrozenTimeout;

export const timersAreFrozen = () =>
  Platform.OS === 'android' && phone.appState === 'background' && Date.now() >= phone.timersKeptUntilMs;

/** A timer on the native side, which never freezes. */
export const nativeTimeout = (action, ms) => unfrozenTimeout(action, ms);

export function runOverdueTimers() {
  for (const [id, action] of overdue) {
    if (timersAreFrozen()) return;
    overdue.delete(id);
    action();
  }
}

function wrap(name, wrapper) {
  const original = globalThis[name];
  globalThis[name] = Object.assign((...args) => wrapper(original, ...args), original);
}

/** Drops every timer, and keeps the time of day. */
export function freshTimers() {
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  overdue.clear();
  unfrozenTimeout = setTimeout;
  for (const kind of ['Timeout', 'Interval']) {
    wrap(`set${kind}`, (set, action, ms, ...args) => {
      const run = () => action(...args);
      const id = set(() => (timersAreFrozen() ? overdue.set(id, run) : run()), ms);
      return id;
    });
    wrap(`clear${kind}`, (clear, id) => (overdue.delete(id), clear(id)));
  }
}
