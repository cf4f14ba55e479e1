// expo-location and expo-task-manager, as their Swift and Kotlin behave.
import { Platform } from 'react-native';

import { phone, reading, watch } from './phone';
import { nativeTimeout, runOverdueTimers } from './timers';

const HEADLESS_TASK_TIMEOUT_MS = 10 * 60_000;
const ONE_OFF_TIMEOUT_MS = 30_000;

const mayLocate = () => ['granted', 'approximate'].includes(phone.location);

async function permission() {
  const rough = phone.location === 'approximate';
  return {
    status: ['denied', 'undetermined'].includes(phone.location) ? phone.location : 'granted',
    [Platform.OS]: {
      accuracy: { ios: rough ? 'reduced' : 'full', android: rough ? 'coarse' : 'fine' }[Platform.OS],
    },
  };
}

/** A watch gives nothing while the phone is locked. */
const watchInFront = async (event, listener) =>
  watch(event, (value) => phone.appState !== 'background' && mayLocate() && listener(value));

/** Timers are kept going from a first run until none is left, and for ten minutes at most. */
async function runTask(name, locations) {
  const { taskRuns } = phone;
  if (taskRuns.add(locations).size === 1) phone.timersKeptUntilMs = Date.now() + HEADLESS_TASK_TIMEOUT_MS;
  const running = phone.definedTasks[name]({ data: { locations }, error: null });
  // Timers fire on the next frame, which a run that returns at once does not last until.
  nativeTimeout(runOverdueTimers, 16);
  await running;
  taskRuns.delete(locations);
  if (!taskRuns.size) phone.timersKeptUntilMs = 0;
}

/** Android's JobScheduler hands fixes over late and bunched. */
function feedTask(name) {
  const waiting = [];
  const deliver = () => phone.locationTask && runTask(name, waiting.splice(0));
  return watch('fix', (location) => {
    if (!mayLocate()) return;
    phone.oneOffTimers.splice(0).forEach((timer) => clearTimeout(timer));
    if (waiting.push(location) > 1) return;
    if (Platform.OS === 'android') nativeTimeout(deliver, phone.jobDelayMs);
    else deliver();
  });
}

export const location = {
  Accuracy: { BestForNavigation: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => phone.location !== 'off',
  getForegroundPermissionsAsync: permission,
  async requestForegroundPermissionsAsync() {
    await phone.prompt;
    phone.location = 'granted';
    return permission();
  },
  getLastKnownPositionAsync: async () => phone.position && reading(),
  watchPositionAsync: (_options, listener) => watchInFront('fix', listener),
  watchHeadingAsync: (listener) => watchInFront('heading', listener),

  /** The app uses only its failure, which comes when no fix does. */
  getCurrentPositionAsync: () =>
    new Promise((_, reject) => {
      const fail = () => reject(new Error('Current location is unavailable'));
      phone.oneOffTimers.push(nativeTimeout(fail, ONE_OFF_TIMEOUT_MS));
    }),

  async startLocationUpdatesAsync(name, options) {
    const noService =
      Platform.OS === 'android' && (!options.foregroundService || phone.appState !== 'active');
    if (phone.refusesBackground || noService || !mayLocate())
      throw new Error('Location updates are unavailable');
    phone.locationTask?.remove();
    phone.locationTask = { options, ...feedTask(name) };
  },

  async stopLocationUpdatesAsync() {
    if (!phone.locationTask) throw new Error('Task not found');
    phone.locationTask.remove();
    phone.locationTask = null;
  },
};

export const taskManager = { defineTask: (name, run) => void (phone.definedTasks[name] = run) };
