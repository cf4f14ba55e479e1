// Launches the whole app on the pretend phone, and moves its world along.
import './native';

import { setImmediate as nextTurn } from 'node:timers/promises';

import { act, cleanup, render } from '@testing-library/react-native';
import { createElement, Profiler } from 'react';

import { awaitAnswers, network, resetNetwork } from './network';
import { newProcess, phone, reading, resetPhone } from './phone';
import { freshTimers, runOverdueTimers } from './timers';
import { cutOffScreenReader } from './voices';

// A launch runs the app's modules afresh. The libraries hold nothing of the app's, so they are loaded once.
const LIBRARIES = [
  'react',
  'react-native-css-interop',
  'react-native-css-interop/jsx-runtime',
  'react-native-gesture-handler',
  'react-native-svg',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@react-navigation/bottom-tabs',
  'axios',
  'expo-constants',
  'i18next',
  'tailwind-merge',
  'zod',
];
const reactNative = jest.requireActual('react-native');
const parts = {};
const keptParts = new Proxy(reactNative, { get: (_, part) => (parts[part] ??= reactNative[part]) });
jest.doMock('react-native', () => keptParts);
for (const name of LIBRARIES) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

let root;
const expo = Object.create(jest.requireActual('expo'), {
  registerRootComponent: { value: (component) => (root = component) },
});
jest.doMock('expo', () => expo);

const UPRIGHT = keptParts.Dimensions.get('screen');
const setScreen = (size) => keptParts.Dimensions.set({ window: size, screen: size });

export const renders = { count: 0 };

beforeEach(() => {
  freshTimers();
  resetPhone();
  resetNetwork();
});

afterEach(async () => {
  await kill();
  setScreen(UPRIGHT);
  jest.useRealTimers();
});

/** Does something, then lets the app and the backend finish all that follows from it. No time passes. */
export async function happen(action: () => unknown = () => {}) {
  await act(async () => void (await action()));
  for (let busy = true; busy;) {
    await act(async () => {
      await nextTurn();
      busy = await awaitAnswers();
      await nextTurn();
    });
  }
}

/** Lets time pass, doing `eachSecond` at the start of each second. */
export async function pass(seconds, eachSecond = () => {}) {
  for (let second = 0; second < seconds; second++) {
    await happen(() => (eachSecond(), jest.advanceTimersByTimeAsync(1000)));
  }
}

/** Ends the app as the system does: it has no chance to store anything more. */
export async function kill() {
  const survivors = { storage: new Map(phone.storage), locationTask: phone.locationTask };
  await happen();
  await cleanup();
  freshTimers();
  phone.events.removeAllListeners();
  Object.assign(phone, newProcess(), survivors);
}

/** Starts the app, killing it first if it is running. Only what it stored survives. */
export async function launch() {
  await kill();
  jest.resetModules();
  jest.requireActual('../../../index');
  const app = createElement(root);
  await render(createElement(Profiler, { id: 'app', onRender: () => renders.count++ }, app));
  await happen();
}

export const connect = (connection) =>
  happen(() => {
    phone.connection = connection;
    phone.events.emit('connection');
  });

export const releaseAnswers = () =>
  happen(() => {
    network.slow = null;
    network.held.splice(0).forEach((release) => release());
  });

const becomes = (state) =>
  happen(() => {
    // The screen reader turns to whatever is now in front, and reports no end.
    if (state !== 'active') phone.saying.screenReader = [];
    phone.appState = state;
    phone.events.emit('app change', state);
    runOverdueTimers();
  });

/** Notification Center or a ringing call. Android's app state does not change for those. */
export const coverApp = async () => keptParts.Platform.OS === 'ios' && becomes('inactive');

/** Locks the phone, or opens another app. */
export async function leaveApp() {
  await coverApp();
  await becomes('background');
}

export const returnToApp = () => becomes('active');

export const holdPhone = (way: 'upright' | 'sideways') =>
  happen(() =>
    setScreen(way === 'upright' ? UPRIGHT : { ...UPRIGHT, width: UPRIGHT.height, height: UPRIGHT.width }),
  );

export const pointPhone = (trueHeading) =>
  happen(() => phone.events.emit('heading', { trueHeading, accuracy: 3 }));

/** A few steps on the spot, with the compass agreeing with GPS, after which Android trusts it. */
export async function proveCompass() {
  await pointPhone(90);
  await pass(5, () => void phone.events.emit('fix', reading({ heading: 90, speed: 1.25 })));
  await pointPhone(-1);
}

/** A touch silences the screen reader, except at iOS's high priority, which older versions ignore. */
export const touchScreen = ({ evenHighPriority = false } = {}) =>
  happen(() => cutOffScreenReader(evenHighPriority));
