// The pretend phone: what a test can set about it, and what the app has done to it.
import { EventEmitter } from 'node:events';

import { SAMPLE_START } from '../../../server/sample/facts';

/** What the system forgets when the app is killed. */
export const newProcess = () => ({
  appState: 'active',
  /** What each voice is saying now, and then has waiting. */
  saying: { screenReader: [] as any[], ownVoice: [] as any[] },
  definedTasks: {} as Record<string, (body) => Promise<void>>,
  taskRuns: new Set(),
  timersKeptUntilMs: 0,
  oneOffTimers: [] as any[],
  players: 0,
  keptAwake: 0,
  awakeTags: new Set<string>(),
  scanning: false,
});

const newPhone = () => ({
  ...newProcess(),
  /** Everything that the app listens to. */
  events: new EventEmitter().setMaxListeners(0),
  position: SAMPLE_START as { lat: number; lon: number } | null,
  location: 'granted',
  /** The rider allows location once this settles. */
  prompt: null as Promise<void> | null,
  bluetooth: 'on',
  screenReader: true,
  storage: new Map<string, string>(),
  storageFault: null as 'full' | 'unreadable' | null,
  /** Reading one of these keys waits for its promise. */
  slowReads: {} as Record<string, Promise<void>>,
  connection: 'online',
  /** With `connection` offline, the phone still has a network. */
  onlyBackendIsDown: false,
  refusesBackground: false,
  /** How long Android keeps a fix, and those that follow it, from the background task. */
  jobDelayMs: 2500,
  audioFault: null as 'load' | 'play' | null,

  written: [] as string[],
  /** What the screen reader, and the phone's own voice, were given to say. */
  announced: [] as string[],
  ownVoice: [] as string[],
  /** What either of them said to its end. */
  heardOut: [] as string[],
  pulses: [] as { atMs: number; style: string; faint: boolean }[],
  audio: { speakerphone: false } as Record<string, unknown>,
  /** The registered background task, which outlives the app. */
  locationTask: null as any,
  tones: 0,
  settingsOpened: 0,
  focus: null as string | null,
  netInfo: null as any,
});

export const phone = newPhone();
export const resetPhone = () => Object.assign(phone, newPhone());

export function watch(event, listener) {
  const { events } = phone;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

/** The phone's position, as expo-location reports it. */
export const reading = (coords = {}) => ({
  timestamp: Date.now(),
  coords: {
    latitude: phone.position?.lat,
    longitude: phone.position?.lon,
    accuracy: 4,
    heading: null,
    speed: 0,
    ...coords,
  },
});
